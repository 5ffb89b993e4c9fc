import { randomUUID } from 'expo-crypto';
import { createContext, use } from 'react';

import type { MediaFiles } from '@/core/media/files';
import { type Journal, openJournal } from '@/core/store/journal';
import { openSqlite } from '@/platform/database';
import { openMediaFiles } from '@/platform/media-files';

import { loadPreferences } from './preferences';

export interface Services {
  journal: Journal;
  files: MediaFiles;
}

export async function openServices(): Promise<Services> {
  const journal = await openJournal({
    sqlite: await openSqlite('journal.db'),
    now: () => Date.now(),
    newId: randomUUID,
  });
  await loadPreferences(journal);
  return { journal, files: openMediaFiles('media') };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The journal is not open yet');
  return services;
}

export function useJournal(): Journal {
  return useServices().journal;
}
