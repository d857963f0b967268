export function haptic(): void {}
