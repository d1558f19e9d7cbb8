/** Things that belong to users, such as their open streams. Each user's are oldest first. */
export class UserIndex<Item extends { userId: string }> {
  private readonly byUser = new Map<string, Item[]>();

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  of(userIds: readonly string[]): Item[] {
    return userIds.flatMap(id => this.byUser.get(id) ?? []);
  }

  all(): Item[] {
    return [...this.byUser.values()].flat();
  }

  add(item: Item): void {
    this.byUser.set(item.userId, [...this.of([item.userId]), item]);
  }

  remove(item: Item): void {
    const rest = this.of([item.userId]).filter(other => other !== item);
    if (rest.length > 0) {
      this.byUser.set(item.userId, rest);
    } else {
      this.byUser.delete(item.userId);
    }
  }
}
