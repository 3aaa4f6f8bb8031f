import { createDeviceDependencies } from '@/device-dependencies'
import { registerApp } from '@/register-app'

registerApp(createDeviceDependencies())
