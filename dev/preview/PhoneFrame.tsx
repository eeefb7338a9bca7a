import {
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Rect,
} from 'react-native-safe-area-context';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const NOTCH_INSETS = { ...NO_INSETS, top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { ...NO_INSETS, top: 20 };
const MIN_NOTCH_PHONE_HEIGHT = 700;

function getInsets(frame: Rect) {
  const isFramed = frame.width < window.innerWidth;
  if (!isFramed && !new URLSearchParams(location.search).has('insets')) {
    return NO_INSETS;
  }
  return frame.height < MIN_NOTCH_PHONE_HEIGHT
    ? STATUS_BAR_INSETS
    : NOTCH_INSETS;
}

/** Gives `children` a phone's size and safe area. `?insets` keeps the insets when unframed. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const elementRef = useRef<HTMLDivElement>(null);
  const [frame, setFrame] = useState<Rect | null>(null);

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      setFrame({
        x: 0,
        y: 0,
        width: contentRect.width,
        height: contentRect.height,
      }),
    );
    observer.observe(elementRef.current!);
    return () => observer.disconnect();
  }, []);

  return (
    <div className="phone" ref={elementRef}>
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={getInsets(frame)}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </div>
  );
}
