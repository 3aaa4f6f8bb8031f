export { PricingScreen as default } from '@/features/pricing/pricing-screen'
