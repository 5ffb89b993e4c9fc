import type { ReactElement } from 'react';

import { BillingRunner } from '../subscription/billing-runner';
import { SyncRunner } from '../sync/sync-runner';
import { UploadRunner } from '../uploads/upload-runner';

/** The work that goes on behind every screen. It is loaded after the first screen has been drawn. */
export function Background(): ReactElement {
  return (
    <>
      <SyncRunner />
      <UploadRunner />
      <BillingRunner />
    </>
  );
}
