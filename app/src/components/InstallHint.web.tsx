import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubText} from './ClubText';

/** How to put the web app on the home screen, unless it was opened from there. */
export function InstallHint(): ReactNode {
  const {t} = useTranslation();
  if (matchMedia('(display-mode: standalone)').matches) {
    return null;
  }
  // An iPad calls itself a Macintosh, but has a touch screen.
  const apple =
    /iPhone|iPad|Macintosh/.test(navigator.userAgent) &&
    navigator.maxTouchPoints > 0;
  return (
    <ClubText kind="small" tone="muted">
      {t(apple ? 'install.hintApple' : 'install.hint')}
    </ClubText>
  );
}
