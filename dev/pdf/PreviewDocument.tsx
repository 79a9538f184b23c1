import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyles } from '../../src/components/Card';
import { IconButton } from '../../src/components/IconButton';
import { PREVIEW_WIDTH } from '../../src/reports/styles';
import type { DocumentPreviewProps } from '../../src/services/types';

const ZOOM_FACTOR = 2.5;

const SCROLLER_STYLE = { position: 'absolute', inset: 0, overflow: 'auto' } as const;

/** The browser's stand-in for the phone's WebView. A button takes the place of the pinch gesture. */
export function PreviewDocument({ html, accessibilityLabel }: DocumentPreviewProps) {
  const cardStyles = useCardStyles();
  const [viewWidth, setViewWidth] = useState(0);
  const [documentHeight, setDocumentHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = (viewWidth / PREVIEW_WIDTH) * (isZoomed ? ZOOM_FACTOR : 1);
  // A transform does not change an element's layout size, so a wrapper has the scaled size.
  const wrapperStyle = {
    width: PREVIEW_WIDTH * scale,
    height: documentHeight * scale,
    overflow: 'hidden',
  };
  const frameStyle = { border: 0, transform: `scale(${scale})`, transformOrigin: '0 0' };

  return (
    <View style={styles.view} onLayout={event => setViewWidth(event.nativeEvent.layout.width)}>
      <div role="region" aria-label={accessibilityLabel} tabIndex={0} style={SCROLLER_STYLE}>
        <div style={wrapperStyle}>
          <iframe
            title={accessibilityLabel}
            srcDoc={html}
            // Scripts stay off. The shared origin lets this component read the document's height.
            sandbox="allow-same-origin"
            width={PREVIEW_WIDTH}
            height={documentHeight}
            scrolling="no"
            style={frameStyle}
            onLoad={({ currentTarget }) =>
              setDocumentHeight(currentTarget.contentDocument?.documentElement.offsetHeight ?? 0)
            }
          />
        </div>
      </div>
      <View style={[cardStyles.surface, styles.zoomButton]}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  zoomButton: { position: 'absolute', right: 12, bottom: 12, borderRadius: 25 },
});
