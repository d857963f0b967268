import { Screen } from '@/components/ui';

export default function EditProfileScreen() {
  return <Screen title="EditProfile" />;
}
