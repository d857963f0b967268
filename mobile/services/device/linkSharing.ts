import { Platform, Share } from 'react-native';

export interface SharedLink {
  url: string;
  title: string;
}

export type ShareOutcome = 'offered' | 'copied';

export async function shareLink({ url, title }: SharedLink): Promise<ShareOutcome> {
  // Android drops `url`, and on iOS a message beside it would spoil Copy and the link's preview.
  if (Platform.OS === 'ios') await Share.share({ url }, { subject: title });
  else await Share.share({ message: url, title }, { dialogTitle: title });
  return 'offered';
}
