import { useQuery } from '@tanstack/react-query';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileStore } from '../../../platform/file-store';
import { usePlatform } from '../../../platform/platform-context';
import { Button } from '../../../ui/input/Button';
import type { LogDraft } from './log-draft';

async function listAudioPaths(files: FileStore, draft: LogDraft): Promise<string[]> {
  const audioPaths: string[] = [];
  for (const { audioPath } of draft.segments) {
    if (await files.hasFile(audioPath)) audioPaths.push(audioPath);
  }
  return audioPaths;
}

/** Plays the segments of a dictation in order. It is absent when the draft has no audio. */
export function PlaybackButton({ draft }: { draft: LogDraft }): ReactElement | null {
  const { t } = useTranslation();
  const { audioPlayer, files } = usePlatform();
  const { data: audioPaths = [] } = useQuery({
    queryKey: ['audioPaths', draft.id],
    queryFn: () => listAudioPaths(files, draft),
  });
  const [remainingPaths, setRemainingPaths] = useState<string[]>([]);

  useEffect(() => {
    const [currentPath, ...laterPaths] = remainingPaths;
    return currentPath === undefined
      ? undefined
      : audioPlayer.playFile(currentPath, () => setRemainingPaths(laterPaths));
  }, [audioPlayer, remainingPaths]);

  if (audioPaths.length === 0) return null;

  const isPlaying = remainingPaths.length > 0;
  return (
    <Button
      label={t(isPlaying ? 'dictation.stopPlayback' : 'dictation.play')}
      icon={isPlaying ? CircleStop : CirclePlay}
      variant="neutral"
      size="small"
      onPress={() => setRemainingPaths(isPlaying ? [] : audioPaths)}
    />
  );
}
