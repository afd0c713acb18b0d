import {
  BackupIllustration,
  ModesIllustration,
  ResultsIllustration,
  StagingIllustration,
  TreeIllustration,
} from "./TutorialIllustrations";

export const TUTORIAL_PAGES = [
  {
    title: "Five ways to run",
    Illustration: ModesIllustration,
    paragraphs: ["Recording needs a RaceBox Micro or Mini S on your RC car, and a subscription."],
  },
  {
    title: "Stage the car",
    Illustration: StagingIllustration,
    paragraphs: [
      "Set the car on the line and let go. When all five checks pass, tap Start and pick up the transmitter: Slipline calls out the rest.",
      "Going out of range is normal. Bring the car back, switched on, and your slip arrives.",
    ],
  },
  {
    title: "Read the tree",
    Illustration: TreeIllustration,
    paragraphs: [
      "Hold still and the stage lamps light. Three ambers follow, half a second apart, then green.",
      "Leave before green, even with a creep, and it's a red light. You still get your ET.",
    ],
  },
  {
    title: "Know your numbers",
    Illustration: ResultsIllustration,
    paragraphs: [
      "The clock and the distance start when the car reaches 0.5 m/s, about 1 mph.",
      "A track starts its clock when the tire rolls out of a beam, and averages speed over a trap, so its numbers can differ. Compare Slipline passes with each other.",
    ],
  },
  {
    title: "Keep a backup",
    Illustration: BackupIllustration,
    paragraphs: [
      "Your runs live only on this phone. After a race day, open Driver, then Backup & Restore, and keep the file somewhere safe.",
      "History, compare, export and backup never need a subscription or a signal.",
    ],
  },
];
