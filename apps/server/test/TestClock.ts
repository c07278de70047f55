/** A clock that stands still until a test moves it. */
export class TestClock {
  private now = new Date();

  getNow() {
    return this.now;
  }

  setTime(instant) {
    this.now = new Date(instant);
  }

  advanceTime(durationMs) {
    this.now = this.getTimeAfter(durationMs);
  }

  getTimeAfter(durationMs) {
    return new Date(this.now.getTime() + durationMs);
  }
}
