import type { NotificationTexts } from './notification-texts.types.js';

const NEARBY_TITLES = {
  health: 'Yakındaki bir hayvanın tedaviye ihtiyacı var',
  food_water: 'Yakındaki bir hayvanın mamaya veya suya ihtiyacı var',
  adoption: 'Yakındaki bir hayvan yuva arıyor',
};

// Names take no case suffix here, because a suffix would have to match the name's vowels.
export const tr: NotificationTexts = {
  report_nearby: ({ need, excerpt }) => [NEARBY_TITLES[need], excerpt],
  emergency_nearby: ({ excerpt }) => ['Yakında acil durum var', excerpt],
  lost_pet_nearby: ({ petName, excerpt }) => [`${petName} kayıp, gördün mü?`, excerpt],
  note_added: ({ actorName, excerpt }) => [`${actorName} bir not ekledi`, excerpt],
  responder_added: ({ actorName, excerpt }) => [`${actorName} yola çıktı`, `İhbarın: ${excerpt}`],
  claim_requested: ({ actorName }) => [
    `${actorName} yardım ettiğini söylüyor`,
    '48 saat içinde onaylamak veya reddetmek için ihbarını aç.',
  ],
  claim_verified: ({ actorName }) => [
    `${actorName}, bildirdiğin hayvana yardım etti`,
    'Yardım, yerinde çekilen bir fotoğrafla doğrulandı.',
  ],
  claim_approved: ({ actorName }) => [
    'Yardımın onaylandı',
    `${actorName} yardım ettiğini onayladı. Teşekkürler!`,
  ],
  claim_rejected: ({ actorName }) => [
    'Yardımın onaylanmadı',
    `${actorName} hayvana yardım edildiğini doğrulayamadı.`,
  ],
  claim_cancelled: () => [
    'Talebin iptal edildi',
    'İhbar artık açık değil. İlgilendiğin için teşekkürler.',
  ],
  report_reopened: ({ excerpt }) => ['Bu hayvanın hâlâ yardıma ihtiyacı var', excerpt],
  sighting_added: ({ actorName, petName, excerpt }) => [
    `${petName} görüldü, haber veren: ${actorName}`,
    excerpt,
  ],
  lost_pet_found: ({ petName }) => [
    `${petName} evine döndü!`,
    'Gördüğünü haber verdiğin için teşekkürler.',
  ],
  lost_pet_closed: ({ petName }) => [
    `${petName} için arama sona erdi`,
    'Gördüğünü haber verdiğin için teşekkürler.',
  ],
  flag_created: () => ['Yeni şikâyet', 'Lütfen 24 saat içinde incele.'],
  flag_due: () => ['Bir şikâyetin süresi doluyor', '24 saatlik inceleme süresi bitmek üzere.'],
  content_hidden: () => [
    'Bir paylaşımın gizlendi',
    'Bir moderatör, topluluk kurallarına aykırı olduğuna karar verdi.',
  ],
};
