/** The reasons that iOS shows in its permission prompts, in the shape of Expo's `locales`. */
const PERMISSION_TEXTS = {
  en: {
    ios: {
      NSCameraUsageDescription:
        'Dueleaf uses the camera to scan receipts and attach photos to your debts.',
      NSContactsUsageDescription:
        'Dueleaf shows your contacts so you can add them as debtors. Only the ones you choose leave your phone.',
      NSFaceIDUsageDescription: 'Dueleaf uses Face ID to unlock the app.',
      NSPhotoLibraryUsageDescription:
        'Dueleaf uses only the photos you choose, for receipts and attachments.',
    },
  },
  es: {
    ios: {
      NSCameraUsageDescription:
        'Dueleaf usa la cámara para escanear recibos y adjuntar fotos a tus deudas.',
      NSContactsUsageDescription:
        'Dueleaf muestra tus contactos para que puedas añadirlos a tu lista. Solo los que elijas salen de tu teléfono.',
      NSFaceIDUsageDescription: 'Dueleaf usa Face ID para desbloquear la app.',
      NSPhotoLibraryUsageDescription:
        'Dueleaf solo usa las fotos que elijas, para recibos y archivos adjuntos.',
    },
  },
  de: {
    ios: {
      NSCameraUsageDescription:
        'Dueleaf nutzt die Kamera, um Belege zu scannen und Fotos an deine Forderungen anzuhängen.',
      NSContactsUsageDescription:
        'Dueleaf zeigt deine Kontakte, damit du sie zu deiner Liste hinzufügen kannst. Nur die ausgewählten verlassen dein Handy.',
      NSFaceIDUsageDescription: 'Dueleaf nutzt Face ID, um die App zu entsperren.',
      NSPhotoLibraryUsageDescription:
        'Dueleaf nutzt nur die Fotos, die du auswählst, für Belege und Anhänge.',
    },
  },
};

module.exports = { PERMISSION_TEXTS };
