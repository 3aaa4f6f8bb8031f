import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_400Regular_Italic } from '@expo-google-fonts/geist/400Regular_Italic'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { Geist_600SemiBold_Italic } from '@expo-google-fonts/geist/600SemiBold_Italic'
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular'

export const fontAssets = {
  Geist_400Regular,
  Geist_400Regular_Italic,
  Geist_500Medium,
  Geist_600SemiBold,
  Geist_600SemiBold_Italic,
  GeistMono_400Regular,
}
