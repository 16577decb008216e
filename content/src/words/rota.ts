import { cheapest } from '../kit/lists'
import { shuffled, type Random } from '../kit/random'

/** Hands out wordings in turn, so that houses of one style do not read alike. */
export class Rota {
  private readonly lastUsed = new Map<string, number>()
  private turn = 0

  constructor(private readonly random: Random) {}

  /** The option that has waited longest, of those in the list called `name` that are offered. */
  next<Option>(name: string, options: (Option | false)[]): Option {
    const offered = options.flatMap((option, index) =>
      option === false ? [] : [{ option, key: `${name} ${index}` }],
    )
    const chosen = cheapest(
      shuffled(this.random, offered),
      ({ key }) => this.lastUsed.get(key) ?? 0,
    )
    if (!chosen) throw new Error(`None of the ${name} is true of this house.`)
    this.lastUsed.set(chosen.key, ++this.turn)
    return chosen.option
  }
}
