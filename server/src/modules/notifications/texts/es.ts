import type { NotificationTexts } from './notification-texts.types.js';

const NEARBY_TITLES = {
  health: 'Un animal cerca necesita atención médica',
  food_water: 'Un animal cerca necesita comida o agua',
  adoption: 'Un animal cerca necesita un hogar',
};

export const es: NotificationTexts = {
  report_nearby: ({ need, excerpt }) => [NEARBY_TITLES[need], excerpt],
  emergency_nearby: ({ excerpt }) => ['Emergencia cerca de ti', excerpt],
  lost_pet_nearby: ({ petName, excerpt }) => [`¿Has visto a ${petName}?`, excerpt],
  note_added: ({ actorName, excerpt }) => [`${actorName} agregó una nota`, excerpt],
  responder_added: ({ actorName, excerpt }) => [
    `${actorName} va en camino`,
    `Tu reporte: ${excerpt}`,
  ],
  claim_requested: ({ actorName }) => [
    `${actorName} dice que ayudó`,
    'Abre tu reporte para confirmarlo o rechazarlo en un plazo de 48 horas.',
  ],
  claim_verified: ({ actorName }) => [
    `${actorName} ayudó al animal que reportaste`,
    'Su ayuda se verificó con una foto en el lugar.',
  ],
  claim_approved: ({ actorName }) => [
    'Tu ayuda fue confirmada',
    `${actorName} confirmó que ayudaste. ¡Gracias!`,
  ],
  claim_rejected: ({ actorName }) => [
    'Tu ayuda no fue confirmada',
    `${actorName} no pudo confirmar que el animal recibió ayuda.`,
  ],
  claim_cancelled: () => [
    'Tu solicitud se canceló',
    'El reporte ya no está abierto. Gracias por dar una mano.',
  ],
  report_reopened: ({ excerpt }) => ['Este animal todavía necesita ayuda', excerpt],
  sighting_added: ({ actorName, petName, excerpt }) => [`${actorName} vio a ${petName}`, excerpt],
  lost_pet_found: ({ petName }) => [
    `¡${petName} volvió a casa!`,
    'Gracias por avisar de tu avistamiento.',
  ],
  lost_pet_closed: ({ petName }) => [
    `Terminó la búsqueda de ${petName}`,
    'Gracias por avisar de tu avistamiento.',
  ],
  flag_created: () => ['Nueva denuncia', 'Revísala en un plazo de 24 horas.'],
  flag_due: () => ['Una denuncia vence pronto', 'Se acerca su plazo de 24 horas.'],
  content_hidden: () => [
    'Se ocultó algo que publicaste',
    'El equipo de moderación determinó que no cumple las normas de la comunidad.',
  ],
};
