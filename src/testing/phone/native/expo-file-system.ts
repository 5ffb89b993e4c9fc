jest.mock('expo-file-system', () => {
  const fs = require('node:fs');
  const { basename, join } = require('node:path');
  const { device } = require('../device');
  function write(target, bytes) {
    fs.writeFileSync(target, device.full ? bytes.subarray(0, 1) : bytes);
    if (device.full) throw new Error('ENOSPC (No space left on device)');
  }
  class Entry {
    constructor(...parts) {
      this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
    }
    get uri() {
      return `file://${this.path}`;
    }
    get name() {
      return basename(this.path);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }
  class Directory extends Entry {
    list() {
      return fs.readdirSync(this.path).map((name) => new File(this, name));
    }
    create({ idempotent = false } = {}) {
      fs.mkdirSync(this.path, { recursive: idempotent });
    }
  }
  class File extends Entry {
    get size() {
      return fs.statSync(this.path).size;
    }
    create() {
      fs.writeFileSync(this.path, '', { flag: 'wx' });
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.path));
    }
    async write(bytes) {
      write(this.path, bytes);
    }
    async move(to) {
      fs.renameSync(this.path, to.path);
    }
    open(mode) {
      const descriptor = fs.openSync(this.path, mode);
      return {
        offset: 0,
        async readBytes(length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
        },
        writeBytes: async (bytes) => write(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    }
  }
  const Paths = {
    get document() {
      return new Directory(device.documents);
    },
    get cache() {
      return new Directory(device.root, 'cache');
    },
  };
  return { Directory, File, Paths, FileMode: { ReadOnly: 'r', WriteOnly: 'w' } };
});
