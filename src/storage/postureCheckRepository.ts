import type { LocalDate } from '../domain/calendar';
import type { Landmarks } from '../domain/posture/landmarks';
import type { DatedScore, PostureCheck } from '../domain/posture/postureCheck';
import type { SqlDatabase, SqlValue } from '../services/sqlDatabase';

export interface PostureCheckRepository {
  /** Skips each check whose `id` or `localDate` exists, and returns how many were inserted. */
  insertNew: (checks: readonly PostureCheck[]) => number;
  delete: (id: string) => void;
  clearPhoto: (id: string) => void;
  findByDate: (date: LocalDate) => PostureCheck | null;
  findLatestBefore: (date: LocalDate) => PostureCheck | null;
  findEarliest: () => PostureCheck | null;
  /** Newest first; all of them without `limit`. */
  list: (limit?: number, offset?: number) => PostureCheck[];
  /** Like `list`, without the cost of reading each check's points. */
  listScores: (limit?: number) => DatedScore[];
  listPhotoFileNames: () => string[];
}

type CheckRow = Omit<PostureCheck, keyof Landmarks | 'isManuallyAdjusted'> & {
  landmarks: string;
  isManuallyAdjusted: number;
};

const SELECT_CHECKS = `
  SELECT id, captured_at AS capturedAt, local_date AS localDate, photo_file_name AS photoFileName,
    image_width_px AS imageWidthPx, image_height_px AS imageHeightPx,
    camera_roll_deg AS cameraRollDeg, landmarks, is_manually_adjusted AS isManuallyAdjusted,
    head_angle_deg AS headAngleDeg, trunk_angle_deg AS trunkAngleDeg, score, letter
  FROM posture_checks`;

const INSERT_CHECK = `
  INSERT INTO posture_checks (id, captured_at, local_date, photo_file_name, image_width_px,
    image_height_px, camera_roll_deg, landmarks, is_manually_adjusted, head_angle_deg,
    trunk_angle_deg, score, letter)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT DO NOTHING`;

const NO_LIMIT = -1;

function toCheck({ landmarks, isManuallyAdjusted, ...columns }: CheckRow): PostureCheck {
  return {
    ...columns,
    ...(JSON.parse(landmarks) as Landmarks),
    isManuallyAdjusted: isManuallyAdjusted === 1,
  };
}

function toInsertParameters(check: PostureCheck): SqlValue[] {
  return [
    check.id,
    check.capturedAt,
    check.localDate,
    check.photoFileName,
    check.imageWidthPx,
    check.imageHeightPx,
    check.cameraRollDeg,
    JSON.stringify({ ear: check.ear, shoulder: check.shoulder, hip: check.hip }),
    Number(check.isManuallyAdjusted),
    check.headAngleDeg,
    check.trunkAngleDeg,
    check.score,
    check.letter,
  ];
}

export function createPostureCheckRepository(database: SqlDatabase): PostureCheckRepository {
  const selectChecks = (clauses: string, ...parameters: SqlValue[]): PostureCheck[] =>
    database.getAll<CheckRow>(`${SELECT_CHECKS} ${clauses}`, parameters).map(toCheck);

  return {
    insertNew: (checks) => database.runBatch(INSERT_CHECK, checks.map(toInsertParameters)),
    delete(id) {
      database.run('DELETE FROM posture_checks WHERE id = ?', [id]);
    },
    clearPhoto(id) {
      database.run('UPDATE posture_checks SET photo_file_name = NULL WHERE id = ?', [id]);
    },
    findByDate: (date) => selectChecks('WHERE local_date = ?', date)[0] ?? null,
    findLatestBefore: (date) =>
      selectChecks('WHERE local_date < ? ORDER BY local_date DESC LIMIT 1', date)[0] ?? null,
    findEarliest: () => selectChecks('ORDER BY local_date LIMIT 1')[0] ?? null,
    list: (limit = NO_LIMIT, offset = 0) =>
      selectChecks('ORDER BY local_date DESC LIMIT ? OFFSET ?', limit, offset),
    listScores: (limit = NO_LIMIT) =>
      database.getAll<DatedScore>(
        'SELECT local_date AS localDate, score FROM posture_checks ORDER BY local_date DESC LIMIT ?',
        [limit],
      ),
    listPhotoFileNames: () =>
      database
        .getAll<{ name: string }>(
          'SELECT photo_file_name AS name FROM posture_checks WHERE photo_file_name IS NOT NULL',
        )
        .map((row) => row.name),
  };
}
