import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { RECOGNITION_SAMPLE_RATE_HZ, type RecognitionOptions, type RecognitionSource } from '../speech-recognizer';
import { getDocumentFile, prepareDocumentFile } from './document-files';

/** Android's default service can be an on-device one without Slovak; these use the network. */
const ANDROID_SERVICE_PACKAGES = ['com.google.android.tts', 'com.google.android.googlequicksearchbox'];

function createSourceOptions(source: RecognitionSource): ExpoSpeechRecognitionOptions {
  const supportsAudioFiles = ExpoSpeechRecognitionModule.supportsRecording();
  if (source.kind === 'file') {
    // The library would ignore `audioSource` and open the microphone.
    if (!supportsAudioFiles) throw new Error(`this system version cannot transcribe ${source.audioPath}`);
    return {
      audioSource: { uri: getDocumentFile(source.audioPath).uri, sampleRate: source.sampleRateHz, audioChannels: 1 },
    };
  }

  const audioFile = prepareDocumentFile(source.audioPath);
  return {
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    recordingOptions: {
      persist: supportsAudioFiles,
      outputDirectory: audioFile.parentDirectory.uri,
      outputFileName: audioFile.name,
      outputSampleRate: RECOGNITION_SAMPLE_RATE_HZ,
      outputEncoding: 'pcmFormatInt16',
    },
  };
}

export function createRecognitionOptions({
  source,
  contextualStrings,
}: RecognitionOptions): ExpoSpeechRecognitionOptions {
  const installedPackages = ExpoSpeechRecognitionModule.getSpeechRecognitionServices();
  return {
    lang: 'sk-SK',
    interimResults: true,
    continuous: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    contextualStrings: [...contextualStrings],
    iosTaskHint: 'dictation',
    androidRecognitionServicePackage: ANDROID_SERVICE_PACKAGES.find((name) => installedPackages.includes(name)),
    ...createSourceOptions(source),
  };
}
