import type { DocumentService } from '@tadween/mobile/platform/services/documents.ts'
import { useState } from 'react'
import { View, type LayoutRectangle } from 'react-native'

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"

export const DocumentPreview: DocumentService['Preview'] = ({
  html,
  contentWidthPx,
  accessibilityLabel,
}) => {
  const [layout, setLayout] = useState<LayoutRectangle>()
  const scale = (layout?.width ?? 0) / contentWidthPx
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && scale > 0 && (
        <iframe
          title={accessibilityLabel}
          sandbox=""
          {...{ csp: CONTENT_POLICY }}
          srcDoc={html}
          style={{
            position: 'absolute',
            left: 0,
            width: contentWidthPx,
            height: layout.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  )
}
