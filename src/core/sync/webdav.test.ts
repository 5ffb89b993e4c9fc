import { startRclone } from '../../testing/rclone';
import { cloudFolderContract } from './cloud-folder.contract';
import { webDavFolder } from './webdav';
import { checkLogin } from './webdav-login';

let server;
beforeEach(async () => void (server = await startRclone()));
afterEach(() => server.stop());

cloudFolderContract(() => webDavFolder(server, 'unreachable'));

test('a wrong password, a wrong path and a plain address are each named', async () => {
  await expect(webDavFolder({ ...server, password: 'no' }, '').list()).rejects.toThrow('password');
  await expect(webDavFolder({ ...server, url: `${server.url}no/such/` }, '').list()).rejects.toThrow(
    'no WebDAV folder',
  );
  expect(() => checkLogin({ ...server, url: 'http://cloud.example/dav' })).toThrow('https://');
  expect(checkLogin({ ...server, url: ' cloud.example/dav ' }).url).toBe('https://cloud.example/dav/');
});
