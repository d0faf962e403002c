import {IsRestoringProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';

/**
 * Holds back all reads until the first frame is on the screen. A browser sends
 * requests on the thread that draws, so the stored pass would wait for them.
 */
export function StoredFirst({children}: {children: ReactNode}): ReactNode {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(() => setDrawn(true)));
  }, []);
  return <IsRestoringProvider value={!drawn}>{children}</IsRestoringProvider>;
}
