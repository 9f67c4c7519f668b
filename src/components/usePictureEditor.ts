import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.7;

export type PictureRequests = { upload(image: Blob): Promise<unknown>; remove(): Promise<unknown> };

type PictureEditor = { choosePicture(): void; removePicture(): void; isPending: boolean };

/** Opens the system's picker, which needs no permission. Returns null if the user cancels. */
async function pickSquareImage(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: JPEG_QUALITY,
  });
  if (!assets?.[0]) return null;
  // XMLHttpRequest reads a local file into a native Blob, so its bytes never enter JavaScript.
  const { data } = await axios.get<Blob>(assets[0].uri, { responseType: 'blob' });
  return data;
}

/** Changes or removes a profile photo or a club logo. A failure is shown as a toast. */
export function usePictureEditor({ upload, remove }: PictureRequests): PictureEditor {
  const change = useMutation({
    mutationFn: async () => {
      const image = await pickSquareImage();
      if (image) await upload(image);
    },
  });
  const removal = useMutation({ mutationFn: () => remove() });
  return {
    choosePicture: () => change.mutate(),
    removePicture: () => removal.mutate(),
    isPending: change.isPending || removal.isPending,
  };
}
