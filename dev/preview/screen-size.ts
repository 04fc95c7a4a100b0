export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

export interface ScreenSize {
  width: number;
  height: number;
  insets: SafeAreaInsets;
}

export const REGULAR_SCREEN: ScreenSize = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
export const SMALL_SCREEN: ScreenSize = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
