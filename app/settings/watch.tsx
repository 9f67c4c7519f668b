export { WatchPairingScreen as default } from '@/features/watchPairing/WatchPairingScreen';
