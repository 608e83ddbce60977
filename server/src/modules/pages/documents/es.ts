import type { Documents } from './documents.types.js';

export const spanishDocuments: Documents = {
  languageName: 'Español',
  supportLabel: '¿Tienes preguntas? Escribe a',
  privacy: {
    title: 'Privacidad',
    sections: [
      {
        heading: 'Tu cuenta',
        body: 'Guardamos tu correo, nombre, apellido y un hash de tu contraseña hasta que elimines tu cuenta. Las demás personas solo ven tu nombre. La inicial de tu apellido también aparece en la clasificación y ante los moderadores. Ningún otro usuario ve tu correo.',
      },
      {
        heading: 'Tu ubicación',
        body: 'Si activas las alertas, guardamos la última ubicación de tu teléfono para avisarte de animales cercanos. Nadie más la ve, no guardamos un historial y la app nunca lee tu ubicación en segundo plano. Se borra cuando desactivas las alertas o cierras sesión.\n\nEl mapa y las búsquedas de veterinarias y líneas de ayuda envían una ubicación o un área del mapa a nuestro servidor. La usamos para responder y no la guardamos.',
      },
      {
        heading: 'Reportes y notas',
        body: 'Los usuarios con sesión iniciada pueden ver tus reportes, con sus fotos y ubicación, tus notas, y que vas en camino hacia un animal o lo ayudaste. Un reporte se elimina con sus fotos, notas y avisos de ayuda 24 horas después de cerrarse o retirarse. Se cierra 15 minutos después de que el animal recibe ayuda o, si no es una emergencia, tras 14 días sin actividad.',
      },
      {
        heading: 'Mascotas perdidas',
        body: 'Los usuarios con sesión iniciada pueden ver tu aviso, incluida la nota de contacto. Un avistamiento solo lo ven el dueño de la mascota, quien lo envió y los moderadores. Un aviso se elimina con sus fotos y avistamientos 24 horas después de que su dueño lo cierra.',
      },
      {
        heading: 'Fotos',
        body: 'Quitamos los datos de ubicación y de la cámara de cada foto, en tu teléfono y otra vez en nuestro servidor. Una foto subida que nunca se publica se elimina a las 24 horas. La foto que tomas para «Ayudé» se revisa en tu teléfono y nunca sale de él.',
      },
      {
        heading: 'Puntos, notificaciones y bloqueos',
        body: 'Hasta que elimines tu cuenta, guardamos tus puntos e insignias, tu lista de bloqueados y un número aleatorio por cada publicación, que evita que se envíe dos veces. Los puntos registran la fecha y el tipo de acción, pero no la ubicación ni el texto. Las notificaciones se guardan hasta 30 días.',
      },
      {
        heading: 'Denuncias',
        body: 'Los moderadores ven el contenido denunciado y tu motivo, pero no quién eres. El contenido oculto se elimina 30 días después de ocultarse. Una denuncia, con una copia del texto denunciado, se elimina 30 días después de resolverse.',
      },
      {
        heading: 'Acceso y seguridad',
        body: 'Cada teléfono con sesión iniciada tiene un número de dispositivo aleatorio, su idioma y tus preferencias de alertas. La sesión termina cuando la cierras o tras 60 días sin uso. Un código para restablecer la contraseña dura 15 minutos. Para limitar abusos contamos los intentos con una forma codificada de tu dirección IP o tu correo, durante cerca de un día como máximo. Los registros del servidor de Pawflare no contienen correos, direcciones IP ni ubicaciones.',
      },
      {
        heading: 'Otras empresas',
        body: 'Pawflare no tiene publicidad y no vendemos tus datos. Google Maps dibuja el mapa, por lo que Google recibe el área que miras, según su propia política de privacidad. La app revisa la foto de «Ayudé» con Google ML Kit, que puede enviar a Google estadísticas de uso, pero no la foto. Nuestros proveedores de alojamiento y correo tratan datos por encargo nuestro.',
      },
      {
        heading: 'Eliminar tus datos',
        body: 'Puedes eliminar tu cuenta cuando quieras desde Perfil. Tu perfil y todo lo que publicaste se eliminan de inmediato, y los archivos de tus fotos en pocos minutos. Las copias de seguridad pueden conservar una copia hasta que se reemplacen.',
      },
    ],
  },
  rules: {
    title: 'Normas de la comunidad',
    sections: [
      {
        heading: 'Pawflare no es una veterinaria ni un organismo oficial',
        body: 'Puede que ningún voluntario llegue. Si la vida de un animal corre peligro, llama también a una veterinaria o a tu municipio.',
      },
      {
        heading: 'Reporta lo que es real',
        body: 'Publica animales que hayas visto, donde los viste y con tus propias fotos. Marca una emergencia solo si hay una vida en riesgo, y di que ayudaste solo si lo hiciste.',
      },
      {
        heading: 'Nunca dañes a un animal',
        body: 'No uses Pawflare para dañar, vender o comprar animales, ni para buscarlos con ese fin. Muestra una herida solo lo necesario para quienes van a ayudar.',
      },
      {
        heading: 'Respeta a las personas',
        body: 'No se permiten el acoso, las amenazas, el odio ni el contenido sexual o ilegal. No publiques la cara, el domicilio ni el teléfono de otra persona.',
      },
      {
        heading: 'Sin publicidad ni pedidos de dinero',
        body: 'No hagas publicidad, no recaudes donaciones ni pidas recompensas. Nunca le pagues a alguien que diga tener a tu mascota.',
      },
      {
        heading: 'Cuídate',
        body: 'Un animal herido o asustado puede morder. Evita el tránsito y la propiedad privada, y reúnete con desconocidos en lugares públicos.',
      },
      {
        heading: 'Si alguien incumple una norma',
        body: 'Puedes denunciar cualquier publicación o persona, y bloquear a alguien para dejar de verlo. Los moderadores revisan cada denuncia dentro de las 24 horas. Pueden ocultar contenido y suspender cuentas. Si crees que se equivocaron, escribe a soporte.',
      },
    ],
  },
  accountDeletion: {
    title: 'Elimina tu cuenta',
    sections: [
      {
        heading: 'En la app',
        body: 'Abre Pawflare, ve a Perfil, elige Eliminar cuenta y escribe la palabra de confirmación. También funciona si tu cuenta está suspendida. Si olvidaste tu contraseña, primero restablécela desde la pantalla de inicio de sesión.',
      },
      {
        heading: 'Sin la app',
        body: 'Escribe a soporte desde el correo de tu cuenta y pídenos que la eliminemos.',
      },
      {
        heading: 'Qué se elimina',
        body: 'Tu perfil, sesiones, dispositivos, ubicación, reportes, notas, avisos de mascotas perdidas, avistamientos, puntos, insignias, notificaciones y bloqueos se eliminan de inmediato, y los archivos de tus fotos en pocos minutos. No se puede deshacer.',
      },
      {
        heading: 'Qué queda',
        body: 'Un reporte en el que ayudaste sigue marcado como ayudado, sin tu nombre, hasta que ese reporte se elimine. Las denuncias que enviaste quedan, sin vínculo contigo, hasta 30 días después de resolverse. Las copias de seguridad pueden conservar tus datos hasta que se reemplacen.',
      },
    ],
  },
};
