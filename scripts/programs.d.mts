export function fail(message: string): never;
export function findProgram(...names: string[]): string | undefined;
export function condaInstall(spec: string, program: string): string | undefined;
export function aptInstall(name: string): string | undefined;
