import type { TaskNews } from '../../../domain/protocol';
import type { Reader } from '../database/database.service';
import type { Device } from '../device/device.types';
import { noticeFor } from './noticeFor';

/** News comes from the socket, and from pulls too, since a suspended app hears no socket. */
export interface Notices {
  notePulled(news: TaskNews[]): void;
  /** One notification for what was pulled since the last one, and for what the socket said. */
  show(heard: TaskNews[]): Promise<void>;
}

const keyOf = ({ type, taskId }: TaskNews) => type + taskId;

export function createNotices(device: Device, reader: Reader): Notices {
  const pulled: TaskNews[] = [];
  /** A pull can overtake the socket's word of the same change, which is then no news. */
  const notHeardYet = new Set<string>();

  return {
    notePulled(news) {
      for (const item of news) {
        pulled.push(item);
        notHeardYet.add(keyOf(item));
      }
    },

    async show(heard) {
      const news = [
        ...heard.filter(item => !notHeardYet.delete(keyOf(item))),
        ...pulled.splice(0),
      ];
      if (news.length > 0) {
        await device.notifications.show(await noticeFor(news, reader, device));
      }
    },
  };
}
