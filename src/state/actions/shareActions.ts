import type { ActionContext } from '../AppState';
import type { ShareOutcome } from '../device/Device';

export type ShareRoute = 'shareByMessage' | 'shareBySheet' | 'sharePdf';
export type ShareResult = ShareOutcome | 'failed';

export interface ShareActions {
  share(route: ShareRoute, document: string): Promise<ShareResult>;
}

export function createShareActions({ device }: ActionContext): ShareActions {
  // The PDF library takes one job, and a second press must not open a second sheet.
  // Each route has its own turn, so that a PDF that hangs cannot hold up the text.
  const underWay: Partial<Record<ShareRoute, Promise<ShareResult>>> = {};

  return {
    share: (route, document) =>
      (underWay[route] ??= device[route](document)
        .catch((): ShareResult => 'failed')
        .finally(() => delete underWay[route])),
  };
}
