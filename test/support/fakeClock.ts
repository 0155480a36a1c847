import {TODAY} from './builders';

/** A time without an offset is local. */
export function createFakeClock(initialTime = `${TODAY}T12:00:00`) {
  let currentTime = new Date(initialTime);
  return {
    getCurrentTime: () => currentTime,
    setCurrentTime: time => {
      currentTime = new Date(time);
    },
  };
}
