import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';

const FILE_SCHEME = 'file://';

/** Where on the disk a kept file lies in this run. */
export function keptPath(path: string): string {
  return `${DocumentDirectoryPath}/kept/${path}`;
}

export function newLoosePath(): string {
  return `${CachesDirectoryPath}/${randomUUID()}`;
}

/** The file library does not decode URIs. One of another scheme stays as it is. */
export function toDiskPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function toUri(diskPath: string): string {
  return FILE_SCHEME + diskPath.split('/').map(encodeURIComponent).join('/');
}
