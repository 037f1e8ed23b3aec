import CameraIcon from '@mui/icons-material/PhotoCameraRounded';
import { Alert, Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import QrScanner from 'qr-scanner';
import { useEffect, useRef } from 'react';
import { enableSound } from './scan-feedback.js';

const SCANS_PER_SECOND = 10;
// A code counts again only after about two seconds out of view, or holding it up would refuse it.
const FRAMES_BEFORE_REPEAT = 2 * SCANS_PER_SECOND;

function createScanner(video, onScan) {
  const lastFrameByText = new Map();
  let frameNumber = 0;

  function handleDecode({ data }) {
    const lastFrame = lastFrameByText.get(data) ?? -Infinity;
    frameNumber += 1;
    lastFrameByText.set(data, frameNumber);
    if (data && frameNumber - lastFrame > FRAMES_BEFORE_REPEAT) onScan(data);
  }

  return new QrScanner(video, handleDecode, {
    maxScansPerSecond: SCANS_PER_SECOND,
    onDecodeError: () => (frameNumber += 1),
  });
}

export function CameraScanner({ onScan }) {
  const videoRef = useRef(null);
  const scannerRef = useRef(null);
  const wakeLockRef = useRef(null);
  const camera = useMutation({ mutationFn: () => scannerRef.current.start() });

  useEffect(() => {
    // Creating the scanner downloads its decoder, so the camera can also be started offline.
    const scanner = createScanner(videoRef.current, onScan);
    scannerRef.current = scanner;
    return () => {
      scanner.destroy();
      wakeLockRef.current?.release();
    };
  }, [onScan]);

  useEffect(() => {
    if (camera.isSuccess) videoRef.current.scrollIntoView({ block: 'nearest' });
  }, [camera.isSuccess]);

  async function keepScreenAwake() {
    // A phone in battery saver mode refuses, and dims as usual.
    wakeLockRef.current = await navigator.wakeLock?.request().catch(() => null);
  }

  function toggleCamera() {
    enableSound();
    if (!camera.isSuccess) return camera.mutate();
    scannerRef.current.stop();
    wakeLockRef.current?.release();
    camera.reset();
  }

  return (
    <Stack>
      <Box
        sx={{
          height: camera.isSuccess ? 'min(260px, 32dvh)' : 0,
          borderRadius: '24px',
          overflow: 'hidden',
          bgcolor: 'common.black',
        }}
      >
        <video
          ref={videoRef}
          aria-hidden
          onPlay={keepScreenAwake}
          style={{ width: '100%', height: '100%', objectFit: 'cover' }}
        />
      </Box>
      <Button
        variant={camera.isSuccess ? 'text' : 'contained'}
        size="large"
        startIcon={<CameraIcon />}
        loading={camera.isPending}
        onClick={toggleCamera}
      >
        {camera.isSuccess ? 'Kamera kikapcsolása' : 'Kamera bekapcsolása'}
      </Button>
      {camera.isError && (
        <Alert severity="warning" sx={{ mt: 1 }}>
          A kamera nem érhető el. Engedélyezze a böngésző beállításaiban, vagy írja be a jegykódot.
        </Alert>
      )}
    </Stack>
  );
}
