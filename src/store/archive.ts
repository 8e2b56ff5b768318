import { createArchive } from '@/services/storage/archive';
import { storage } from '@/services/storage/backend';

import { showToast } from './toast';

export const archive = createArchive(storage, () =>
  showToast({ message: { key: 'edit.saveFailed' }, isError: true }),
);
