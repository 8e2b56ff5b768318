/** An installed app is offline already. */
export function keepForOffline(): void {}
