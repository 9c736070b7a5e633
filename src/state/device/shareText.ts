import { Linking, Share } from 'react-native';
import type { ShareOutcome } from './Device';
import { phone } from './phone';

export async function shareBySheet(text: string): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return 'opened';
}

export async function shareByMessage(text: string): Promise<ShareOutcome> {
  const link = phone.smsLink(text);
  try {
    if (link && (await Linking.canOpenURL(link))) {
      await Linking.openURL(link);
      return 'opened';
    }
  } catch {
    // The error quotes the link, and so the whole report: it must go nowhere.
  }
  return shareBySheet(text);
}
