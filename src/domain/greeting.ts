const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|sir|sr|fr)\.?$/i;

export function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Returns the first name, or the whole of a name with a title, such as "Mrs Hart". */
export function getGreetingName(displayName: string): string {
  const [firstWord = displayName] = displayName.split(/\s+/);
  return TITLE_PATTERN.test(firstWord) ? displayName : firstWord;
}
