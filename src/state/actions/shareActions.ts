import type { ActionContext } from '../AppState';
import type { ShareOutcome } from '../device/Device';

export type ShareRoute = 'shareByMessage' | 'shareBySheet' | 'sharePdf';
export type ShareResult = ShareOutcome | 'failed';

export interface ShareActions {
  share(route: ShareRoute, document: string): Promise<ShareResult>;
}

export function createShareActions({ device }: ActionContext): ShareActions {
  let underWay: Promise<ShareResult> | null = null;

  return {
    // One at a time: the PDF library takes one job, and a second press must not open a second sheet.
    share(route, document) {
      underWay ??= device[route](document)
        .catch((): ShareResult => 'failed')
        .finally(() => {
          underWay = null;
        });
      return underWay;
    },
  };
}
