import { OverlayHost } from './OverlayHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} above={props.visible && <OverlayHost />} />;
}
