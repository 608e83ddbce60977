import type { DemoReport } from './demo.types.js';

const HOUR = 60;
const DAY = 24 * HOUR;

export const DEMO_REPORTS: DemoReport[] = [
  {
    user: 'camila',
    ageMinutes: 9,
    need: 'health',
    isEmergency: true,
    description: 'Young cat hit by a scooter, cannot use a back leg. Hiding under the blue van.',
    position: { lat: -34.9041, lng: -56.1748 },
    photos: ['calico', 'calicoFace'],
    alertedUsers: ['mateo', 'elena'],
    responder: { user: 'mateo', ageMinutes: 7 },
    notes: [
      {
        user: 'lucia',
        ageMinutes: 8,
        body: 'Try not to move her. A towel over the box keeps her calm.',
      },
      { user: 'mateo', ageMinutes: 6, body: 'Five minutes away, bringing a carrier.' },
      { user: 'camila', ageMinutes: 3, body: 'Thank you! She is awake and I am staying with her.' },
    ],
  },
  {
    user: 'valentina',
    ageMinutes: 38,
    need: 'food_water',
    description: 'Thin dog outside the closed bike shop. Friendly, no collar, no water in sight.',
    position: { lat: -34.9046, lng: -56.1809 },
    photos: ['blackDog'],
    alertedUsers: ['camila', 'mateo'],
  },
  {
    user: 'andres',
    ageMinutes: 95,
    need: 'food_water',
    description: 'Two spaniels left behind a fence. The house has been empty since Friday.',
    position: { lat: -34.9012, lng: -56.1757 },
    photos: ['spaniels'],
    notes: [
      {
        user: 'lucia',
        ageMinutes: 12,
        body: 'Both have eaten. A neighbour takes them in tonight.',
      },
    ],
    claim: { user: 'lucia', ageMinutes: 1, method: 'photo_verified' },
  },
  {
    user: 'camila',
    ageMinutes: 26 * HOUR,
    need: 'adoption',
    description:
      'Ginger tabby, about a year old, sleeps in our stairwell. Loves people and needs a home.',
    position: { lat: -34.9013, lng: -56.1712 },
    photos: ['tabby'],
    notes: [
      {
        user: 'bruno',
        ageMinutes: 23 * HOUR,
        body: 'Cheap puppies for sale, message me for prices.',
        moderationCase: {
          ageMinutes: 21.5 * HOUR,
          reason: 'spam',
          flaggers: ['lucia', 'andres', 'sofia'],
        },
      },
      {
        user: 'sofia',
        ageMinutes: 5 * HOUR,
        body: 'My sister can foster him. May we come by at six?',
      },
    ],
    claim: { user: 'sofia', ageMinutes: 2 * HOUR, method: 'owner_request' },
  },
  {
    user: 'mateo',
    ageMinutes: 3 * HOUR,
    need: 'health',
    description: 'Spaniel with a sore ear, scratching all the time. Waits by the pharmacy door.',
    position: { lat: -34.9083, lng: -56.1795 },
    photos: ['upperSpaniel'],
    alertedUsers: ['camila'],
    notes: [
      {
        user: 'valentina',
        ageMinutes: 70,
        body: 'Still there. The pharmacist put out a bowl of water.',
      },
    ],
  },
  {
    user: 'florencia',
    ageMinutes: 5 * HOUR,
    need: 'food_water',
    description:
      'Mother cat with three kittens in the empty lot. Their bowls have been dry for days.',
    position: { lat: -34.9024, lng: -56.1786 },
    photos: ['calicoMirrored'],
    notes: [
      { user: 'camila', ageMinutes: 4.5 * HOUR, body: 'I can bring kitten food tomorrow morning.' },
      {
        user: 'florencia',
        ageMinutes: 4 * HOUR,
        body: 'Great. The gap in the fence is next to the kiosk.',
      },
    ],
  },
  {
    user: 'joaquin',
    ageMinutes: 8 * HOUR,
    need: 'adoption',
    description:
      'Calm older dog whose owner moved away. Walks well on a lead and is good with children.',
    position: { lat: -34.9047, lng: -56.1672 },
    photos: ['blackDogCloseup', 'blackDog'],
    notes: [
      {
        user: 'bruno',
        ageMinutes: 7 * HOUR,
        body: 'Nobody wants that mutt, stop wasting our time.',
        moderationCase: {
          ageMinutes: 6.5 * HOUR,
          reason: 'harassment',
          flaggers: ['joaquin', 'valentina'],
          hiddenBy: { user: 'elena', ageMinutes: 6 * HOUR },
        },
      },
    ],
  },
  {
    user: 'lucia',
    ageMinutes: 11 * HOUR,
    need: 'health',
    description: 'Long-haired cat with badly matted fur and a runny nose, by the church steps.',
    position: { lat: -34.9104, lng: -56.1826 },
    photos: ['greyCatMirrored'],
  },
  {
    user: 'sofia',
    ageMinutes: DAY + 4 * HOUR,
    need: 'food_water',
    description: 'Small cat colony at the edge of the park. Their usual feeder is away this month.',
    position: { lat: -34.9113, lng: -56.1738 },
    photos: ['tabbyMirrored'],
    notes: [{ user: 'andres', ageMinutes: 20 * HOUR, body: 'I can cover Mondays and Thursdays.' }],
  },
  {
    user: 'renata',
    ageMinutes: 2 * DAY,
    need: 'adoption',
    description:
      'Young spaniel found tied to a bench. Checked by a vet, no chip. I can keep her a week.',
    position: { lat: -34.8978, lng: -56.1685 },
    photos: ['lowerSpaniel'],
  },
  {
    user: 'andres',
    ageMinutes: 3 * DAY,
    need: 'health',
    description:
      'Calico limping on a front paw near the market. She eats, but will not be picked up.',
    position: { lat: -34.8971, lng: -56.1861 },
    photos: ['calicoFace'],
    notes: [
      { user: 'mateo', ageMinutes: 2 * DAY, body: 'I have a humane trap if someone can drive.' },
    ],
  },
  {
    user: 'diego',
    ageMinutes: 16 * HOUR,
    need: 'food_water',
    description: 'Nothing here, just testing the alerts.',
    position: { lat: -34.8925, lng: -56.1602 },
    photos: ['sidingWall'],
    moderationCase: {
      ageMinutes: 14.5 * HOUR,
      reason: 'false_report',
      flaggers: ['mateo'],
      comment: 'I went there and found no animal.',
    },
  },
  {
    user: 'camila',
    ageMinutes: 9 * HOUR,
    need: 'health',
    description: 'Dog with a cut paw at the bus stop. He lets people come close.',
    position: { lat: -34.9072, lng: -56.1861 },
    photos: ['blackDogCloseup'],
    claim: { user: 'mateo', ageMinutes: 8 * HOUR, method: 'photo_verified' },
  },
  {
    user: 'camila',
    ageMinutes: 14 * HOUR,
    need: 'food_water',
    description: 'Tabby crying at the bakery door every morning. Seems hungry.',
    position: { lat: -34.9092, lng: -56.1757 },
    photos: ['tabbyMirrored'],
    withdrawalAgeMinutes: 13 * HOUR,
  },
];
