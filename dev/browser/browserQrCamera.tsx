import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { TextField } from '../../src/components/TextField';
import { PermissionDeniedError } from '../../src/platform/permissions';
import type { QrCamera, QrViewfinderProps } from '../../src/platform/qrCamera';

/** A tab cannot point its camera at another tab, so the code's text is entered instead. */
function Viewfinder({ onScan, onError }: QrViewfinderProps) {
  const [text, setText] = useState('');

  useEffect(() => {
    navigator.permissions.query({ name: 'camera' }).then(({ state }) => {
      if (state === 'denied') {
        onError(new PermissionDeniedError('camera'));
      }
    }, onError);
  }, [onError]);

  return (
    <View style={{ width: '56%', margin: 'auto' }}>
      <TextField
        label="QR code text"
        isLabelHidden
        placeholder="QR code text"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onScan(text)}
      />
    </View>
  );
}

export const browserQrCamera: QrCamera = { Viewfinder };
