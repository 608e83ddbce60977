import type { Documents } from './documents.types.js';

export const englishDocuments: Documents = {
  languageName: 'English',
  supportLabel: 'Questions? Write to',
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your account',
        body: 'We store your e-mail address, first name, surname and a hash of your password until you delete your account. Other people see only your first name. The first letter of your surname also appears on the leaderboard and to moderators. No other user sees your e-mail address.',
      },
      {
        heading: 'Your position',
        body: 'If you turn alerts on, we keep the last position of your phone, to alert you about animals nearby. Nobody else sees it, we keep no history, and the app never reads your location in the background. Turning alerts off or signing out erases it.\n\nThe map, vet and hotline searches send a position or a map area to our server. We use it to answer and do not store it.',
      },
      {
        heading: 'Reports and notes',
        body: 'Signed-in users can see your reports, with their photos and location, your notes, and that you are on your way to an animal or helped it. A report is deleted with its photos, notes and help claims 24 hours after it is closed or withdrawn. It closes 15 minutes after the animal is helped or, unless it is an emergency, after 14 days without activity.',
      },
      {
        heading: 'Lost pets',
        body: "Signed-in users can see your notice, including its contact note. A sighting is visible only to the pet's owner, its author and moderators. A notice is deleted with its photos and sightings 24 hours after its owner closes it.",
      },
      {
        heading: 'Photos',
        body: 'Location and camera details are removed from every photo, on your phone and again on our server. A photo that is uploaded but never posted is deleted after 24 hours. The photo that you take for “I helped” is checked on your phone and never leaves it.',
      },
      {
        heading: 'Points, notifications and blocks',
        body: 'Until you delete your account, we keep your points and badges, your blocked list, and a random number for each post, which stops it from being sent twice. Points record the date and kind of action, but no location or text. Notifications are kept for up to 30 days.',
      },
      {
        heading: 'Abuse reports',
        body: 'Moderators see the reported content and your reason, but not who you are. Hidden content is deleted 30 days after it is hidden. An abuse report, with a copy of the reported text, is deleted 30 days after it is resolved.',
      },
      {
        heading: 'Sign-in and security',
        body: "Each signed-in phone has a session, with a random device number, its language and your alert settings. It ends when you sign out, or after 60 days without use. A password reset code lasts 15 minutes. To limit abuse we count attempts under a scrambled form of your IP or e-mail address, for about a day at most. Pawflare's server logs hold no e-mail address, IP address or position.",
      },
      {
        heading: 'Other companies',
        body: 'Pawflare has no advertising, and we do not sell your data. Google Maps draws the map, so Google receives the area that you view, under its own privacy policy. The app checks the “I helped” photo with Google ML Kit, which can send Google usage statistics but not the photo. Our hosting and e-mail providers handle data for us.',
      },
      {
        heading: 'Deleting your data',
        body: 'You can delete your account at any time in Profile. Your profile and everything that you posted are removed at once, and your photo files within minutes. Backups can hold a copy until they are replaced.',
      },
    ],
  },
  rules: {
    title: 'Community rules',
    sections: [
      {
        heading: 'Pawflare is not a vet or an official body',
        body: "Volunteers may not come. When an animal's life is at risk, also call a vet or your municipality.",
      },
      {
        heading: 'Report what is real',
        body: 'Post animals that you have seen, where you saw them, with your own photos. Mark an emergency only when a life is at risk, and say that you helped only when you did.',
      },
      {
        heading: 'Never harm an animal',
        body: 'Do not use Pawflare to harm, sell or buy animals, or to find them for that purpose. Show an injury only as far as helpers need to see it.',
      },
      {
        heading: 'Respect people',
        body: "No harassment, threats, hate, or sexual or illegal content. Do not post anyone else's face, home address or phone number.",
      },
      {
        heading: 'No ads or requests for money',
        body: 'Do not advertise, collect donations or ask for a reward. Never pay someone who says that they have your pet.',
      },
      {
        heading: 'Stay safe',
        body: 'A hurt or frightened animal can bite. Keep out of traffic and private property, and meet strangers in public places.',
      },
      {
        heading: 'When a rule is broken',
        body: 'Use Report abuse on any post or person, and Block to stop seeing someone. Moderators review each abuse report within 24 hours. They can hide content and suspend accounts. If you think that they made a mistake, write to support.',
      },
    ],
  },
  accountDeletion: {
    title: 'Delete your account',
    sections: [
      {
        heading: 'In the app',
        body: 'Open Pawflare, go to Profile, choose Delete account and type DELETE. This also works while your account is suspended. If you forgot your password, reset it from the sign-in screen first.',
      },
      {
        heading: 'Without the app',
        body: 'Write to support from the e-mail address of your account and ask us to delete it.',
      },
      {
        heading: 'What is deleted',
        body: 'Your profile, sessions, devices, position, reports, notes, lost-pet notices, sightings, points, badges, notifications and blocks are deleted at once, and your photo files within minutes. This cannot be undone.',
      },
      {
        heading: 'What remains',
        body: 'A report that you helped stays marked as helped, without your name, until that report is deleted. Abuse reports that you sent stay, with no link to you, until 30 days after they are resolved. Backups can hold a copy of your data until they are replaced.',
      },
    ],
  },
};
