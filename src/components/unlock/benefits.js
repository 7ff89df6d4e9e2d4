/** What the unlock opens. dev/scripts/writeBenefitPictures.js draws the pictures. */
import backCalendarPicture from '../../../assets/benefits/back-calendar.jpg';
import everyColourPicture from '../../../assets/benefits/every-colour.jpg';
import gridSharePicture from '../../../assets/benefits/grid-share.jpg';
import noWatermarkPicture from '../../../assets/benefits/no-watermark.jpg';
import randomBlotsPicture from '../../../assets/benefits/random-blots.jpg';

export const BENEFITS = [
  {
    title: 'The back calendar',
    description: 'Draw any earlier blot, all the way back to No.\u00a01.',
    picture: backCalendarPicture,
  },
  {
    title: 'Random blots',
    description: 'Unlimited one-offs, to draw and send to friends.',
    picture: randomBlotsPicture,
  },
  {
    title: 'Every colour',
    description: 'An eyedropper, your own palettes and themed inks.',
    picture: everyColourPicture,
  },
  {
    title: 'Weeks and months',
    description: 'Share a whole week or month as one picture.',
    picture: gridSharePicture,
  },
  {
    title: 'No watermark',
    description: 'Share your drawings without the corner mark.',
    picture: noWatermarkPicture,
  },
];
