import type { Reminder, ReminderPermission, Reminders } from '../../src/services/types';

/** Keeps reminders in memory and delivers none. */
export class FakeReminders implements Reminders {
  scheduledReminders: Reminder[] = [];
  /** The result of the permission prompt. */
  promptAnswer: ReminderPermission = 'granted';

  private readonly pressListeners = new Set<() => void>();

  constructor(public permission: ReminderPermission = 'undetermined') {}

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.scheduledReminders = reminders;
  }

  async clearReminders(): Promise<void> {
    this.scheduledReminders = [];
  }

  addPressListener(listener: () => void): () => void {
    this.pressListeners.add(listener);
    return () => void this.pressListeners.delete(listener);
  }

  pressReminder(): void {
    for (const listener of this.pressListeners) listener();
  }
}
