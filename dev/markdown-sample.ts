const FENCE = '```'
const TICK = '`'

/** The answer to "Explain Bayes with a worked example". It uses every Markdown feature. */
export const MARKDOWN_SAMPLE = String.raw`# Bayes’ theorem

**Bayes’ theorem tells you how far to trust new evidence.** It turns a *prior* belief $P(H)$ into a *posterior* $P(H \mid E)$ once you have seen the evidence \(E\):

$$
P(H \mid E) = \frac{P(E \mid H)\,P(H)}{P(E)}
$$

## A worked example

A screening test costs $8, and the follow-up costs $250. Your result is positive. Should you worry?

1. **Start with the base rate.** 1% of people have the condition.
2. **Describe the test.**
   - It catches 90% of real cases.
   - It wrongly flags 9% of healthy people.
3. **Picture 10,000 people** and count them.

| Group | People | Positive | Negative | What it means |
|:--|--:|--:|--:|:--|
| Ill | 100 | 90 | 10 | Mostly caught<br>10 are missed |
| Healthy | 9,900 | 891 | 9,009 | Many false alarms |
| **Total** | **10,000** | **981** | **9,019** | Only $\frac{90}{981}$ are ill |

So your chance of being ill is ~~90%~~ ***about 9%***:

\[
\frac{0.9 \times 0.01}{0.9 \times 0.01 + 0.09 \times 0.99} \approx \boxed{0.092}
\]

> When a condition is rare, most positive results are false alarms, even from a good test.

### Check it in code

Call ${TICK}posterior${TICK} again to see what a second positive test does:

${FENCE}python
def posterior(prior, sensitivity=0.90, false_alarm=0.09):
    """Chance of being ill after a positive test."""
    hit = sensitivity * prior
    return hit / (hit + false_alarm * (1 - prior))

first = posterior(0.01)  # 0.092
print(f"{posterior(first):.0%}")  # 50%
${FENCE}

### Before you trust a result

- [x] Find the base rate
- [x] Count the false alarms
- [ ] Confirm with an independent test

---

The same idea in two other languages:

这就是**「基础概率」**的重要性。

كلما كان المرض نادرًا، زادت نسبة **الإنذارات الكاذبة** بين النتائج الإيجابية.

Read more about the [base rate fallacy](https://en.wikipedia.org/wiki/Base_rate_fallacy), or see it as a ![tree diagram](https://en.wikipedia.org/wiki/Tree_diagram_(probability_theory)).
`
