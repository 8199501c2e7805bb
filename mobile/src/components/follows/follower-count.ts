export function followerCount(count: number): string {
  return count === 1 ? '1 follower' : `${count.toLocaleString()} followers`;
}
