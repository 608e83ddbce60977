import type { DemoLostPet } from './demo.types.js';

const HOUR = 60;

export const DEMO_LOST_PETS: DemoLostPet[] = [
  {
    user: 'camila',
    ageMinutes: 27 * HOUR,
    name: 'Mishi',
    species: 'Cat',
    description: 'Grey long hair, blue eyes, no collar. Shy, but comes to the sound of food.',
    contactNote: 'Tap "I saw it" and I will come straight away. Please do not chase her.',
    position: { lat: -34.9088, lng: -56.1714 },
    photos: ['greyCat', 'greyCatMirrored'],
    sightings: [
      {
        user: 'andres',
        ageMinutes: 3 * HOUR,
        note: 'Crossed the street towards the park.',
        position: { lat: -34.9079, lng: -56.1692 },
        photos: [],
      },
      {
        user: 'lucia',
        ageMinutes: 20,
        note: 'On the wall behind the bakery.',
        position: { lat: -34.909, lng: -56.1668 },
        photos: ['greyCatMirrored'],
      },
    ],
  },
  {
    user: 'valentina',
    ageMinutes: 6 * HOUR,
    name: 'Canela',
    species: 'Dog',
    description:
      'Red cocker spaniel, seven years old. Ran off during the storm. Answers to her name.',
    contactNote: 'Ask for Valentina at the corner bookshop, or leave a sighting here.',
    position: { lat: -34.9074, lng: -56.1889 },
    photos: ['upperSpaniel'],
    sightings: [
      {
        user: 'mateo',
        ageMinutes: 2 * HOUR,
        note: 'Trotting along the square, heading east.',
        position: { lat: -34.9062, lng: -56.1866 },
        photos: [],
      },
    ],
  },
  {
    user: 'diego',
    ageMinutes: 3 * HOUR,
    name: 'Rocky',
    species: 'Dog',
    description: 'Send a deposit first and I will tell you where he is.',
    contactNote: 'Payment by transfer only.',
    position: { lat: -34.8911, lng: -56.1642 },
    photos: ['blackDogCloseup'],
    moderationCase: { ageMinutes: 0.5 * HOUR, reason: 'scam', flaggers: ['florencia'] },
  },
  {
    user: 'camila',
    ageMinutes: 40 * HOUR,
    name: 'Tigre',
    species: 'Cat',
    description: 'My neighbour’s ginger tabby. Slipped out of the kitchen window.',
    contactNote: 'Leave a sighting here and I will tell her.',
    position: { lat: -34.9066, lng: -56.1772 },
    photos: ['tabby'],
    sightings: [
      {
        user: 'mateo',
        ageMinutes: 8 * HOUR,
        note: 'Asleep on a car in the next street.',
        position: { lat: -34.9071, lng: -56.1784 },
        photos: [],
      },
    ],
    reunionAgeMinutes: 7 * HOUR,
  },
];
