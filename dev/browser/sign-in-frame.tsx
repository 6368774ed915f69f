import { useEffect, useRef } from 'react';

import type { SignInViewProps } from '@/services/device-services';

const HTTPS_PREFIX = 'https://';

interface SignInFrameProps extends SignInViewProps {
  /** Replaces "https://" in every URL that the frame loads. */
  relayPrefix: string;
}

export function SignInFrame({ url, onNavigate, onError, relayPrefix }: SignInFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<{ type: string; url: string }>) {
      if (source !== frameRef.current?.contentWindow) return;
      if (data.type === 'navigate') onNavigate(data.url.replace(relayPrefix, HTTPS_PREFIX));
      if (data.type === 'error') onError();
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onNavigate, onError, relayPrefix]);

  return (
    <iframe
      ref={frameRef}
      title="Riot sign-in"
      src={url.replace(HTTPS_PREFIX, relayPrefix)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
