export const tillScreens = <></>;
