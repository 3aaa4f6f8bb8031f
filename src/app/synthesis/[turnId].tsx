export { SynthesisScreen as default } from '@/features/synthesis/synthesis-screen'
