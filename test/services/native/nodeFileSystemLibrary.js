// react-native-fs on a temporary directory. As on iOS, copying or moving onto a file rejects.
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

const containerDirectory = mkdtempSync(`${tmpdir()}/lapel-`);

afterAll(() => rmSync(containerDirectory, {recursive: true}));

export const DocumentDirectoryPath = `${containerDirectory}/Documents`;
export const CachesDirectoryPath = `${containerDirectory}/Caches`;
export const downloadFile = jest.fn();
export const {readFile, writeFile} = fs;
export const exists = async path => existsSync(path);
export const mkdir = jest.fn(path => fs.mkdir(path, {recursive: true}));
export const unlink = path => fs.rm(path, {recursive: true});
export const copyFile = (source, target) => fs.copyFile(source, target, fs.constants.COPYFILE_EXCL);

export async function moveFile(source, target) {
  await copyFile(source, target);
  await unlink(source);
}

export async function stat(path) {
  const stats = await fs.stat(path);
  return {path, size: stats.size, isFile: () => stats.isFile()};
}

export async function readDir(path) {
  return Promise.all((await fs.readdir(path)).map(name => stat(`${path}/${name}`)));
}
