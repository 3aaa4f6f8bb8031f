import type { ProviderId } from '@/domain/provider'

import { MARKDOWN_SAMPLE } from '../markdown-sample'

export const PROMPTS = {
  moons: 'Name three moons of Jupiter',
  battery: 'Is it safe to keep a laptop plugged in all day, or should I let the battery drain?',
  sleep: 'Does coffee after lunch really affect sleep?',
  bayes: 'Explain Bayes with a worked example',
  lisbon: 'Three days in Lisbon with a toddler',
  slowQuery: 'Why does my Postgres time range query take 9 seconds?',
  index: 'Write the index for me.',
  longList: 'Write 200 lines',
}

interface ScriptedAnswer {
  prompt: string
  answer: string
  byProvider?: Partial<Record<ProviderId, string>>
  /** Streamed first by the models that reason. */
  reasoningText?: string
}

export const SCRIPTED_ANSWERS: ScriptedAnswer[] = [
  {
    prompt: PROMPTS.moons,
    answer: `Three moons of Jupiter are **Io**, **Europa** and **Ganymede**.

Ganymede is the largest moon in the Solar System. Galileo discovered all three in 1610.`,
    byProvider: {
      anthropic: `Here are three of Jupiter's four Galilean moons:

1. **Io** is the most volcanically active body in the Solar System.
2. **Europa** hides a salt-water ocean under its ice.
3. **Ganymede** is the largest moon in the Solar System, wider than Mercury.

Galileo discovered them in 1610, along with Callisto.`,
      google: `| Moon | Diameter | Known for |
|---|---|---|
| Io | 3,643 km | Volcanoes |
| Europa | 3,122 km | A hidden ocean |
| Ganymede | 5,268 km | Its own magnetic field |

Ganymede is the largest moon in the Solar System.`,
      xai: `Io, Europa and Callisto. Europa hides an ocean under its ice, so it is the one to watch for life.

Callisto is the most heavily cratered object we know of.`,
      groq: `- **Io**
- **Europa**
- **Ganymede**

Galileo discovered all three in 1610. Jupiter has exactly 79 moons.`,
    },
  },
  {
    prompt: PROMPTS.battery,
    answer: `Keeping it plugged in is safe. Modern laptops run from the adapter once the battery is full.

| Habit | Effect |
|---|---|
| Limit to 80% | Longest life |
| Always at 100% | Slightly faster wear |
| Draining to 0% | Most wear |

An 80% charge limit extends battery life. On Windows, check wear with \`powercfg /batteryreport\`.

There is no need to drain it on purpose.`,
    byProvider: {
      anthropic: `**Yes, leaving it plugged in is safe.** The charger stops at full, so the battery can't overcharge.

### What wears a battery out

- **Heat.** Above about 35 °C, cells age much faster.
- **Sitting at 100%** for weeks at a time.
- **Deep discharges.** There is no need to drain it to 0%.

If your laptop has a charge limit, set it to 80% to extend battery life, and forget about it.`,
      google: `Leaving it plugged in is safe, with two caveats.

1. Keep the vents clear, because heat does more harm than charging.
2. Always drain it fully once a month so the percentage stays accurate.

Most makers ship a battery care setting, and an 80% charge limit extends battery life.`,
      xai: `Leaving it plugged in is safe. The charger stops at full, and the laptop runs from the wall.

Heat is the real enemy, so don't game on a duvet. For long storage, leave it near 50%.`,
      groq: `Keeping it plugged in is safe. Lithium-ion cells have no memory effect, so there is no need to drain it on purpose.

Expect about 80% of the original capacity after 500 to 1,000 full cycles.`,
    },
  },
  {
    prompt: PROMPTS.sleep,
    answer: `Yes, for most people. Caffeine has a half-life of about five hours, so a 2 pm coffee is still half active at 7 pm.

Stop about eight hours before bed.`,
    byProvider: {
      anthropic: `**Usually, yes.** Caffeine has a half-life of about five hours, though it ranges from two to ten.

- It delays falling asleep and reduces deep sleep, even when you don't notice.
- Pregnancy and oral contraceptives slow its clearance.

Try two weeks with no coffee after noon and see how you feel.`,
      google: `It can. Caffeine reduces deep sleep for hours after you stop feeling it.

Stop about six hours before bed. Decaf has no caffeine at all, so it is always a safe swap.`,
    },
  },
  { prompt: PROMPTS.bayes, answer: MARKDOWN_SAMPLE },
  {
    prompt: PROMPTS.longList,
    answer: Array.from({ length: 200 }, (_, index) => `- Line ${index + 1} of 200`).join('\n'),
  },
  {
    prompt: PROMPTS.lisbon,
    answer: `Plan one outing a day, and bring a carrier: the cobbles defeat most pushchairs.

### Day 1: Parque das Nações
The **Oceanário** in the morning, then the cable car along the river. It is all flat.

### Day 2: Belém
Ride tram 15, share a *pastel de nata*, and run around the tropical garden.

### Day 3: Estrela
The playground and ducks in **Jardim da Estrela**, then lunch at the Campo de Ourique market.`,
  },
  {
    prompt: PROMPTS.slowQuery,
    answer: 'It most likely scans all of `events`, because no index covers the time range.',
  },
  {
    prompt: PROMPTS.index,
    reasoningText:
      'The query filters by account with equality and by time with a range. A B-tree can seek on ' +
      'the equality column and then scan the range, so the account goes first. The table is in ' +
      'use, so the index should be built without blocking writes.',
    answer: `Put the equality column first, then the range:

\`\`\`sql
CREATE INDEX CONCURRENTLY events_time
  ON events (account_id, created_at);
\`\`\`

The query then reads only that account's rows, already in time order.`,
  },
]
