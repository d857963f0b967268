import { Screen } from '@/components/ui';

export default function EventManageScreen() {
  return <Screen title="EventManage" />;
}
