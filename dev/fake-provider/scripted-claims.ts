/** An answer makes the claim if it contains one of `quotes`. */
export interface ScriptedClaim {
  text: string
  quotes: string[]
}

/** Consensus if two or more answers make it, and a unique claim if one does. */
export const SCRIPTED_CLAIMS: ScriptedClaim[] = [
  {
    text: 'Io and Europa are moons of Jupiter.',
    quotes: [
      'Three moons of Jupiter are Io, Europa and Ganymede',
      'Io is the most volcanically active body in the Solar System. Europa hides a salt-water ocean',
      'Io 3,643 km Volcanoes Europa 3,122 km',
      'Io, Europa and Callisto',
      'Io Europa Ganymede',
    ],
  },
  {
    text: 'Ganymede is the largest moon.',
    quotes: ['Ganymede is the largest moon in the Solar System'],
  },
  {
    text: 'Io is the most volcanic body known.',
    quotes: ['the most volcanically active body in the Solar System'],
  },
  { text: 'Ganymede has a magnetic field.', quotes: ['Its own magnetic field'] },
  { text: 'Europa might hold life.', quotes: ['it is the one to watch for life'] },
  { text: 'Jupiter has 79 moons.', quotes: ['Jupiter has exactly 79 moons'] },
  {
    text: 'Staying plugged in is safe.',
    quotes: ['Keeping it plugged in is safe', 'Leaving it plugged in is safe'],
  },
  {
    text: 'An 80% limit extends battery life.',
    quotes: ['An 80% charge limit extends battery life', 'set it to 80% to extend battery life'],
  },
  {
    text: 'Windows can report battery wear.',
    quotes: ['On Windows, check wear with powercfg /batteryreport'],
  },
  { text: 'Cells age faster above 35 °C.', quotes: ['Above about 35 °C, cells age much faster'] },
  {
    text: 'Most laptops have a battery care setting.',
    quotes: ['Most makers ship a battery care setting'],
  },
  { text: 'Store it half charged.', quotes: ['For long storage, leave it near 50%'] },
  { text: 'There is no memory effect.', quotes: ['Lithium-ion cells have no memory effect'] },
  {
    text: 'Half the caffeine is left after five hours.',
    quotes: ['Caffeine has a half-life of about five hours'],
  },
  {
    text: 'Caffeine reduces deep sleep.',
    quotes: [
      'It delays falling asleep and reduces deep sleep',
      'Caffeine reduces deep sleep for hours',
    ],
  },
  {
    text: 'Pregnancy makes caffeine last longer.',
    quotes: ['Pregnancy and oral contraceptives slow its clearance'],
  },
]

/** A disagreement if the answers take two or more of its positions. */
export const SCRIPTED_DISAGREEMENTS: { question: string; positions: ScriptedClaim[] }[] = [
  {
    question: 'What is most worth knowing about them?',
    positions: [
      { text: "Io's volcanoes.", quotes: ['Io is the most volcanically active body'] },
      { text: 'How their sizes compare.', quotes: ['Ganymede 5,268 km'] },
      { text: "Europa's chance of life.", quotes: ['so it is the one to watch for life'] },
      {
        text: "Ganymede's record size.",
        quotes: ['Ganymede is the largest moon in the Solar System'],
      },
      { text: 'When they were found.', quotes: ['Galileo discovered all three in 1610'] },
    ],
  },
  {
    question: 'Should you ever drain it fully?',
    positions: [
      {
        text: 'No, it gains nothing.',
        quotes: ['There is no need to drain it on purpose', 'There is no need to drain it to 0%'],
      },
      { text: 'Yes, once a month.', quotes: ['Always drain it fully once a month'] },
    ],
  },
  {
    question: 'What wears a battery most?',
    positions: [
      {
        text: 'Heat.',
        quotes: [
          'Heat. Above about 35 °C',
          'heat does more harm than charging',
          'Heat is the real enemy',
        ],
      },
      { text: 'Running it flat.', quotes: ['Draining to 0% Most wear'] },
      { text: 'The number of cycles.', quotes: ['after 500 to 1,000 full cycles'] },
    ],
  },
  {
    question: 'How full should it stay day to day?',
    positions: [
      {
        text: 'At 80%.',
        quotes: [
          'An 80% charge limit extends battery life',
          'set it to 80% to extend battery life',
        ],
      },
      {
        text: 'Full is fine.',
        quotes: ['The charger stops at full, and the laptop runs from the wall'],
      },
    ],
  },
  {
    question: 'When should the last cup be?',
    positions: [
      { text: 'Eight hours before bed.', quotes: ['Stop about eight hours before bed'] },
      { text: 'Six hours before bed.', quotes: ['Stop about six hours before bed'] },
      { text: 'By noon.', quotes: ['Try two weeks with no coffee after noon'] },
    ],
  },
]

export const SCRIPTED_DOUBTS: ScriptedClaim[] = [
  {
    text: 'The count of 79 is outdated: over 90 are known.',
    quotes: ['Jupiter has exactly 79 moons'],
  },
  {
    text: "Europa's ocean is inferred, not observed.",
    quotes: [
      'Europa hides a salt-water ocean under its ice',
      'Europa hides an ocean under its ice',
      'A hidden ocean',
    ],
  },
  {
    text: 'Simon Marius also claimed the discovery.',
    quotes: ['Galileo discovered all three in 1610', 'Galileo discovered them in 1610'],
  },
  {
    text: 'Monthly draining is dated advice.',
    quotes: ['Always drain it fully once a month so the percentage stays accurate'],
  },
  {
    text: 'Ageing rises gradually, with no step at 35 °C.',
    quotes: ['Above about 35 °C, cells age much faster'],
  },
  {
    text: 'Cycle life varies widely by laptop.',
    quotes: ['Expect about 80% of the original capacity after 500 to 1,000 full cycles'],
  },
  {
    text: 'Weeks at 100% can add more than slight wear.',
    quotes: ['Always at 100% Slightly faster wear'],
  },
  { text: 'Decaf does hold a little caffeine.', quotes: ['Decaf has no caffeine at all'] },
]
