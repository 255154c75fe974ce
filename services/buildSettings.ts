/** Fixed when the app is bundled; `.env.example` explains each. */
export const buildSettings = {
  yandexKey: process.env.EXPO_PUBLIC_YANDEX_MAPS_KEY?.trim() || null,
  yandexPaid: process.env.EXPO_PUBLIC_YANDEX_MAPS_PAID === "1",
  towersUrl: process.env.EXPO_PUBLIC_TOWERS_URL?.trim() || null,
};
