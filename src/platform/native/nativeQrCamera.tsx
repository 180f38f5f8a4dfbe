import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import { PermissionDeniedError } from '../permissions';
import type { QrCamera, QrViewfinderProps } from '../qrCamera';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

async function requireCameraPermission(): Promise<void> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  if (VisionCamera.cameraPermissionStatus !== 'authorized') {
    throw new PermissionDeniedError('camera');
  }
}

function Viewfinder({ onScan, onError }: QrViewfinderProps) {
  const [hasPermission, setHasPermission] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });
  const outputs = useMemo(() => [output], [output]);

  useEffect(() => {
    requireCameraPermission().then(() => setHasPermission(true), onError);
  }, [onError]);

  return hasPermission ? (
    <Camera
      device="back"
      isActive
      outputs={outputs}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export const nativeQrCamera: QrCamera = { Viewfinder };
