// Generated from server/openapi.json by `npm run generate:api`.
import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "config",
  "auth",
  "me",
  "catalog",
  "plots",
  "activities",
  "tasks",
  "weather",
  "analytics",
  "notifications",
  "media",
  "sync",
  "imports",
  "exports",
  "groups",
  "posts",
  "comments",
  "users",
  "places",
  "badges",
  "challenges",
  "leaderboards",
  "moderation",
  "live",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      getAppConfig: build.query<GetAppConfigApiResponse, GetAppConfigApiArg>({
        query: () => ({ url: `/config` }),
        providesTags: ["config"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: "POST",
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signInWithCode: build.mutation<
        SignInWithCodeApiResponse,
        SignInWithCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code/verify`,
          method: "POST",
          body: queryArg.codeSignInRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signInWithProvider: build.mutation<
        SignInWithProviderApiResponse,
        SignInWithProviderApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/oauth`,
          method: "POST",
          body: queryArg.providerSignInRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      getCurrentUser: build.query<
        GetCurrentUserApiResponse,
        GetCurrentUserApiArg
      >({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      deleteCurrentUser: build.mutation<
        DeleteCurrentUserApiResponse,
        DeleteCurrentUserApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      updateCurrentUser: build.mutation<
        UpdateCurrentUserApiResponse,
        UpdateCurrentUserApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["me"],
      }),
      getAccountSecurity: build.query<
        GetAccountSecurityApiResponse,
        GetAccountSecurityApiArg
      >({
        query: () => ({ url: `/me/security` }),
        providesTags: ["me"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["me"],
      }),
      signOutOtherDevices: build.mutation<
        SignOutOtherDevicesApiResponse,
        SignOutOtherDevicesApiArg
      >({
        query: () => ({ url: `/me/sessions/others`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>(
        {
          query: () => ({ url: `/me/export` }),
          providesTags: ["me"],
        },
      ),
      listCrops: build.query<ListCropsApiResponse, ListCropsApiArg>({
        query: () => ({ url: `/catalog/crops` }),
        providesTags: ["catalog"],
      }),
      listRegions: build.query<ListRegionsApiResponse, ListRegionsApiArg>({
        query: () => ({ url: `/catalog/regions` }),
        providesTags: ["catalog"],
      }),
      listPlots: build.query<ListPlotsApiResponse, ListPlotsApiArg>({
        query: (queryArg) => ({
          url: `/plots`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["plots"],
      }),
      createPlot: build.mutation<CreatePlotApiResponse, CreatePlotApiArg>({
        query: (queryArg) => ({
          url: `/plots`,
          method: "POST",
          body: queryArg.plotCreate,
        }),
        invalidatesTags: ["plots"],
      }),
      getPlot: build.query<GetPlotApiResponse, GetPlotApiArg>({
        query: (queryArg) => ({
          url: `/plots/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["plots"],
      }),
      updatePlot: build.mutation<UpdatePlotApiResponse, UpdatePlotApiArg>({
        query: (queryArg) => ({
          url: `/plots/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.plotUpdate,
        }),
        invalidatesTags: ["plots"],
      }),
      deletePlot: build.mutation<DeletePlotApiResponse, DeletePlotApiArg>({
        query: (queryArg) => ({
          url: `/plots/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["plots"],
      }),
      listActivities: build.query<
        ListActivitiesApiResponse,
        ListActivitiesApiArg
      >({
        query: (queryArg) => ({
          url: `/activities`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            plotId: queryArg.plotId,
            from: queryArg["from"],
            to: queryArg.to,
            type: queryArg["type"],
            crop: queryArg.crop,
          },
        }),
        providesTags: ["activities"],
      }),
      createActivity: build.mutation<
        CreateActivityApiResponse,
        CreateActivityApiArg
      >({
        query: (queryArg) => ({
          url: `/activities`,
          method: "POST",
          body: queryArg.activityCreate,
        }),
        invalidatesTags: ["activities"],
      }),
      getActivity: build.query<GetActivityApiResponse, GetActivityApiArg>({
        query: (queryArg) => ({
          url: `/activities/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["activities"],
      }),
      updateActivity: build.mutation<
        UpdateActivityApiResponse,
        UpdateActivityApiArg
      >({
        query: (queryArg) => ({
          url: `/activities/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.activityUpdate,
        }),
        invalidatesTags: ["activities"],
      }),
      deleteActivity: build.mutation<
        DeleteActivityApiResponse,
        DeleteActivityApiArg
      >({
        query: (queryArg) => ({
          url: `/activities/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["activities"],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["tasks"],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          method: "POST",
          body: queryArg.taskCreate,
        }),
        invalidatesTags: ["tasks"],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["tasks"],
      }),
      updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.taskUpdate,
        }),
        invalidatesTags: ["tasks"],
      }),
      deleteTask: build.mutation<DeleteTaskApiResponse, DeleteTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["tasks"],
      }),
      getPlotWeather: build.query<
        GetPlotWeatherApiResponse,
        GetPlotWeatherApiArg
      >({
        query: (queryArg) => ({
          url: `/plots/${encodeURIComponent(String(queryArg.id))}/weather`,
        }),
        providesTags: ["weather"],
      }),
      getWeatherAdvice: build.query<
        GetWeatherAdviceApiResponse,
        GetWeatherAdviceApiArg
      >({
        query: () => ({ url: `/weather/advice` }),
        providesTags: ["weather", "analytics"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: "PUT" }),
        invalidatesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "PUT",
        }),
        invalidatesTags: ["notifications"],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/notifications/preferences` }),
        providesTags: ["notifications"],
      }),
      setNotificationPreferences: build.mutation<
        SetNotificationPreferencesApiResponse,
        SetNotificationPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/preferences`,
          method: "PUT",
          body: queryArg.notificationPreferences,
        }),
        invalidatesTags: ["notifications"],
      }),
      uploadPhotos: build.mutation<UploadPhotosApiResponse, UploadPhotosApiArg>(
        {
          query: (queryArg) => ({
            url: `/media`,
            method: "POST",
            body: queryArg.bodyUploadPhotos,
          }),
          invalidatesTags: ["media"],
        },
      ),
      downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>(
        {
          query: (queryArg) => ({
            url: `/media/${encodeURIComponent(String(queryArg.id))}`,
            params: {
              size: queryArg.size,
            },
          }),
          providesTags: ["media"],
        },
      ),
      listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["sync"],
      }),
      importSpreadsheet: build.mutation<
        ImportSpreadsheetApiResponse,
        ImportSpreadsheetApiArg
      >({
        query: (queryArg) => ({
          url: `/imports`,
          method: "POST",
          body: queryArg.importForm,
        }),
        invalidatesTags: ["imports"],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["imports"],
      }),
      exportActivities: build.query<
        ExportActivitiesApiResponse,
        ExportActivitiesApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/activities.csv`,
          params: {
            plotId: queryArg.plotId,
            from: queryArg["from"],
            to: queryArg.to,
            type: queryArg["type"],
            crop: queryArg.crop,
            query: queryArg.query,
            language: queryArg.language,
          },
        }),
        providesTags: ["exports"],
      }),
      exportTreatments: build.query<
        ExportTreatmentsApiResponse,
        ExportTreatmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/treatments.csv`,
          params: {
            plotId: queryArg.plotId,
            from: queryArg["from"],
            to: queryArg.to,
            language: queryArg.language,
          },
        }),
        providesTags: ["exports"],
      }),
      getAnalytics: build.query<GetAnalyticsApiResponse, GetAnalyticsApiArg>({
        query: (queryArg) => ({
          url: `/analytics`,
          params: {
            season: queryArg.season,
            plotId: queryArg.plotId,
          },
        }),
        providesTags: ["analytics"],
      }),
      getCropAnalytics: build.query<
        GetCropAnalyticsApiResponse,
        GetCropAnalyticsApiArg
      >({
        query: (queryArg) => ({
          url: `/analytics/crops/${encodeURIComponent(String(queryArg.crop))}`,
          params: {
            season: queryArg.season,
            plotId: queryArg.plotId,
          },
        }),
        providesTags: ["analytics"],
      }),
      setBaseline: build.mutation<SetBaselineApiResponse, SetBaselineApiArg>({
        query: (queryArg) => ({
          url: `/baselines/${encodeURIComponent(String(queryArg.crop))}`,
          method: "PUT",
          body: queryArg.baselineUpdate,
        }),
        invalidatesTags: ["analytics"],
      }),
      resetBaseline: build.mutation<
        ResetBaselineApiResponse,
        ResetBaselineApiArg
      >({
        query: (queryArg) => ({
          url: `/baselines/${encodeURIComponent(String(queryArg.crop))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["analytics"],
      }),
      listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            kind: queryArg.kind,
            key: queryArg.key,
            search: queryArg.search,
            isMember: queryArg.isMember,
            locale: queryArg.locale,
          },
        }),
        providesTags: ["groups"],
      }),
      listSuggestedGroups: build.query<
        ListSuggestedGroupsApiResponse,
        ListSuggestedGroupsApiArg
      >({
        query: () => ({ url: `/groups/suggestions` }),
        providesTags: ["groups"],
      }),
      getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["groups"],
      }),
      joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: "PUT",
        }),
        invalidatesTags: ["groups"],
      }),
      leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: "DELETE",
        }),
        invalidatesTags: ["groups"],
      }),
      listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            groupId: queryArg.groupId,
            authorId: queryArg.authorId,
          },
        }),
        providesTags: ["posts"],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          method: "POST",
          body: queryArg.postCreate,
        }),
        invalidatesTags: ["posts"],
      }),
      getPost: build.query<GetPostApiResponse, GetPostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["posts"],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["posts"],
      }),
      likePost: build.mutation<LikePostApiResponse, LikePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}/like`,
          method: "PUT",
        }),
        invalidatesTags: ["posts"],
      }),
      unlikePost: build.mutation<UnlikePostApiResponse, UnlikePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}/like`,
          method: "DELETE",
        }),
        invalidatesTags: ["posts"],
      }),
      reportPost: build.mutation<ReportPostApiResponse, ReportPostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.id))}/report`,
          method: "POST",
          body: queryArg.reportCreate,
        }),
        invalidatesTags: ["posts"],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: (queryArg) => ({
          url: `/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            postId: queryArg.postId,
          },
        }),
        providesTags: ["comments"],
      }),
      createComment: build.mutation<
        CreateCommentApiResponse,
        CreateCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments`,
          method: "POST",
          body: queryArg.commentCreate,
        }),
        invalidatesTags: ["comments"],
      }),
      deleteComment: build.mutation<
        DeleteCommentApiResponse,
        DeleteCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["comments"],
      }),
      reportComment: build.mutation<
        ReportCommentApiResponse,
        ReportCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.id))}/report`,
          method: "POST",
          body: queryArg.reportCreate,
        }),
        invalidatesTags: ["comments"],
      }),
      getPublicProfile: build.query<
        GetPublicProfileApiResponse,
        GetPublicProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["users"],
      }),
      followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: "PUT",
        }),
        invalidatesTags: ["users"],
      }),
      unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>(
        {
          query: (queryArg) => ({
            url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
            method: "DELETE",
          }),
          invalidatesTags: ["users"],
        },
      ),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "PUT",
        }),
        invalidatesTags: ["users"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "DELETE",
        }),
        invalidatesTags: ["users"],
      }),
      listFollowedUsers: build.query<
        ListFollowedUsersApiResponse,
        ListFollowedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/following`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["users"],
      }),
      listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/followers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["users"],
        },
      ),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["users"],
      }),
      listNearbyActivities: build.query<
        ListNearbyActivitiesApiResponse,
        ListNearbyActivitiesApiArg
      >({
        query: (queryArg) => ({
          url: `/nearby/activities`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["places"],
      }),
      listNearbyPlaces: build.query<
        ListNearbyPlacesApiResponse,
        ListNearbyPlacesApiArg
      >({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["places"],
      }),
      createPlace: build.mutation<CreatePlaceApiResponse, CreatePlaceApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          method: "POST",
          body: queryArg.placeCreate,
        }),
        invalidatesTags: ["places"],
      }),
      updatePlace: build.mutation<UpdatePlaceApiResponse, UpdatePlaceApiArg>({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.placeUpdate,
        }),
        invalidatesTags: ["places"],
      }),
      deletePlace: build.mutation<DeletePlaceApiResponse, DeletePlaceApiArg>({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["places"],
      }),
      reportPlace: build.mutation<ReportPlaceApiResponse, ReportPlaceApiArg>({
        query: (queryArg) => ({
          url: `/places/${encodeURIComponent(String(queryArg.id))}/report`,
          method: "POST",
          body: queryArg.reportCreate,
        }),
        invalidatesTags: ["places"],
      }),
      listBadges: build.query<ListBadgesApiResponse, ListBadgesApiArg>({
        query: () => ({ url: `/badges` }),
        providesTags: ["badges"],
      }),
      listChallenges: build.query<
        ListChallengesApiResponse,
        ListChallengesApiArg
      >({
        query: () => ({ url: `/challenges` }),
        providesTags: ["challenges"],
      }),
      getFeaturedChallenge: build.query<
        GetFeaturedChallengeApiResponse,
        GetFeaturedChallengeApiArg
      >({
        query: () => ({ url: `/challenges/featured` }),
        providesTags: ["challenges"],
      }),
      joinChallenge: build.mutation<
        JoinChallengeApiResponse,
        JoinChallengeApiArg
      >({
        query: (queryArg) => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: "PUT",
        }),
        invalidatesTags: ["challenges"],
      }),
      leaveChallenge: build.mutation<
        LeaveChallengeApiResponse,
        LeaveChallengeApiArg
      >({
        query: (queryArg) => ({
          url: `/challenges/${encodeURIComponent(String(queryArg.id))}/membership`,
          method: "DELETE",
        }),
        invalidatesTags: ["challenges"],
      }),
      getLeaderboard: build.query<
        GetLeaderboardApiResponse,
        GetLeaderboardApiArg
      >({
        query: (queryArg) => ({
          url: `/leaderboards`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            boardKey: queryArg.boardKey,
          },
        }),
        providesTags: ["leaderboards"],
      }),
      getLeaderboardOptions: build.query<
        GetLeaderboardOptionsApiResponse,
        GetLeaderboardOptionsApiArg
      >({
        query: () => ({ url: `/leaderboards/options` }),
        providesTags: ["leaderboards"],
      }),
      getLeaderboardPreferences: build.query<
        GetLeaderboardPreferencesApiResponse,
        GetLeaderboardPreferencesApiArg
      >({
        query: () => ({ url: `/leaderboards/preferences` }),
        providesTags: ["leaderboards"],
      }),
      setLeaderboardPreferences: build.mutation<
        SetLeaderboardPreferencesApiResponse,
        SetLeaderboardPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/leaderboards/preferences`,
          method: "PUT",
          body: queryArg.leaderboardPreferences,
        }),
        invalidatesTags: ["leaderboards"],
      }),
      listModeratedPosts: build.query<
        ListModeratedPostsApiResponse,
        ListModeratedPostsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["moderation"],
      }),
      countReportedContent: build.query<
        CountReportedContentApiResponse,
        CountReportedContentApiArg
      >({
        query: () => ({ url: `/moderation/counts` }),
        providesTags: ["moderation"],
      }),
      listModeratedComments: build.query<
        ListModeratedCommentsApiResponse,
        ListModeratedCommentsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["moderation"],
      }),
      moderateComment: build.mutation<
        ModerateCommentApiResponse,
        ModerateCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/comments/${encodeURIComponent(String(queryArg.id))}`,
          method: "POST",
          body: queryArg.moderationRequest,
        }),
        invalidatesTags: ["moderation"],
      }),
      listModeratedPlaces: build.query<
        ListModeratedPlacesApiResponse,
        ListModeratedPlacesApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/places`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["moderation"],
      }),
      moderatePlace: build.mutation<
        ModeratePlaceApiResponse,
        ModeratePlaceApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/places/${encodeURIComponent(String(queryArg.id))}`,
          method: "POST",
          body: queryArg.moderationRequest,
        }),
        invalidatesTags: ["moderation"],
      }),
      listSuspendedUsers: build.query<
        ListSuspendedUsersApiResponse,
        ListSuspendedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      suspendUser: build.mutation<SuspendUserApiResponse, SuspendUserApiArg>({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: ["moderation"],
      }),
      liftSuspension: build.mutation<
        LiftSuspensionApiResponse,
        LiftSuspensionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation"],
      }),
      moderatePost: build.mutation<ModeratePostApiResponse, ModeratePostApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/${encodeURIComponent(String(queryArg.postId))}`,
            method: "POST",
            body: queryArg.moderationRequest,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      requireLiveUpgrade: build.query<
        RequireLiveUpgradeApiResponse,
        RequireLiveUpgradeApiArg
      >({
        query: () => ({ url: `/live` }),
        providesTags: ["live"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type CheckHealthApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type CheckHealthApiArg = void;
export type GetAppConfigApiResponse =
  /** status 200 Successful Response */ AppConfig;
export type GetAppConfigApiArg = void;
export type SignUpApiResponse =
  /** status 201 Successful Response */ AuthResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type SignInApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  codeRequest: CodeRequest;
};
export type SignInWithCodeApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type SignInWithCodeApiArg = {
  codeSignInRequest: CodeSignInRequest;
};
export type SignInWithProviderApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type SignInWithProviderApiArg = {
  providerSignInRequest: ProviderSignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetCurrentUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetCurrentUserApiArg = void;
export type DeleteCurrentUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type DeleteCurrentUserApiArg = void;
export type UpdateCurrentUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type UpdateCurrentUserApiArg = {
  userUpdate: UserUpdate;
};
export type GetAccountSecurityApiResponse =
  /** status 200 Successful Response */ AccountSecurity;
export type GetAccountSecurityApiArg = void;
export type ChangePasswordApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type SignOutOtherDevicesApiResponse = unknown;
export type SignOutOtherDevicesApiArg = void;
export type ExportAccountApiResponse = unknown;
export type ExportAccountApiArg = void;
export type ListCropsApiResponse =
  /** status 200 Successful Response */ PageCrop;
export type ListCropsApiArg = void;
export type ListRegionsApiResponse =
  /** status 200 Successful Response */ PageRegion;
export type ListRegionsApiArg = void;
export type ListPlotsApiResponse =
  /** status 200 Successful Response */ PagePlotResponse;
export type ListPlotsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreatePlotApiResponse =
  /** status 201 Successful Response */ PlotResponse;
export type CreatePlotApiArg = {
  plotCreate: PlotCreate;
};
export type GetPlotApiResponse =
  /** status 200 Successful Response */ PlotResponse;
export type GetPlotApiArg = {
  id: string;
};
export type UpdatePlotApiResponse =
  /** status 200 Successful Response */ PlotResponse;
export type UpdatePlotApiArg = {
  id: string;
  plotUpdate: PlotUpdate;
};
export type DeletePlotApiResponse = unknown;
export type DeletePlotApiArg = {
  id: string;
};
export type ListActivitiesApiResponse =
  /** status 200 Successful Response */ PageActivityResponse;
export type ListActivitiesApiArg = {
  cursor?: string | null;
  limit?: number;
  plotId?: string[];
  from?: string | null;
  to?: string | null;
  type?: ActivityType[];
  crop?: string[];
};
export type CreateActivityApiResponse =
  /** status 201 Successful Response */ ActivityWriteResponse;
export type CreateActivityApiArg = {
  activityCreate: ActivityCreate;
};
export type GetActivityApiResponse =
  /** status 200 Successful Response */ ActivityResponse;
export type GetActivityApiArg = {
  id: string;
};
export type UpdateActivityApiResponse =
  /** status 200 Successful Response */ ActivityWriteResponse;
export type UpdateActivityApiArg = {
  id: string;
  activityUpdate: ActivityUpdate;
};
export type DeleteActivityApiResponse = unknown;
export type DeleteActivityApiArg = {
  id: string;
};
export type ListTasksApiResponse =
  /** status 200 Successful Response */ PageTaskResponse;
export type ListTasksApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateTaskApiResponse =
  /** status 201 Successful Response */ TaskResponse;
export type CreateTaskApiArg = {
  taskCreate: TaskCreate;
};
export type GetTaskApiResponse =
  /** status 200 Successful Response */ TaskResponse;
export type GetTaskApiArg = {
  id: string;
};
export type UpdateTaskApiResponse =
  /** status 200 Successful Response */ TaskResponse;
export type UpdateTaskApiArg = {
  id: string;
  taskUpdate: TaskUpdate;
};
export type DeleteTaskApiResponse = unknown;
export type DeleteTaskApiArg = {
  id: string;
};
export type GetPlotWeatherApiResponse =
  /** status 200 Successful Response */ WeatherResponse;
export type GetPlotWeatherApiArg = {
  id: string;
};
export type GetWeatherAdviceApiResponse =
  /** status 200 Successful Response */ AdviceResponse;
export type GetWeatherAdviceApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationResponse;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 Successful Response */ UnreadCountResponse;
export type CountUnreadNotificationsApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type SetNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type SetNotificationPreferencesApiArg = {
  notificationPreferences: NotificationPreferences;
};
export type UploadPhotosApiResponse =
  /** status 201 Successful Response */ UploadResponse;
export type UploadPhotosApiArg = {
  bodyUploadPhotos: BodyUploadPhotos;
};
export type DownloadPhotoApiResponse = unknown;
export type DownloadPhotoApiArg = {
  id: string;
  size?: PhotoSize;
};
export type ListChangesApiResponse =
  /** status 200 Successful Response */ SyncResponse;
export type ListChangesApiArg = {
  cursor?: number;
};
export type ImportSpreadsheetApiResponse =
  /** status 200 Successful Response */ ImportResult;
export type ImportSpreadsheetApiArg = {
  importForm: ImportForm;
};
export type ListImportsApiResponse =
  /** status 200 Successful Response */ PageImportSummary;
export type ListImportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type UndoImportApiResponse = unknown;
export type UndoImportApiArg = {
  id: string;
};
export type ExportActivitiesApiResponse = unknown;
export type ExportActivitiesApiArg = {
  plotId?: string[];
  from?: string | null;
  to?: string | null;
  type?: ActivityType[];
  crop?: string[];
  /** Each word must occur in the crop, plot, variety, product or note. */
  query?: string;
  /** Sets headers and separators. Defaults to the account's. */
  language?: Language | null;
};
export type ExportTreatmentsApiResponse = unknown;
export type ExportTreatmentsApiArg = {
  plotId?: string[];
  from?: string | null;
  to?: string | null;
  /** Sets headers and separators. Defaults to the account's. */
  language?: Language | null;
};
export type GetAnalyticsApiResponse =
  /** status 200 Successful Response */ AnalyticsResponse;
export type GetAnalyticsApiArg = {
  season?: number | null;
  plotId?: string | null;
};
export type GetCropAnalyticsApiResponse =
  /** status 200 Successful Response */ CropAnalyticsResponse;
export type GetCropAnalyticsApiArg = {
  crop: string;
  season?: number | null;
  plotId?: string | null;
};
export type SetBaselineApiResponse =
  /** status 200 Successful Response */ BaselineResponse;
export type SetBaselineApiArg = {
  crop: string;
  baselineUpdate: BaselineUpdate;
};
export type ResetBaselineApiResponse = unknown;
export type ResetBaselineApiArg = {
  crop: string;
};
export type ListGroupsApiResponse =
  /** status 200 Successful Response */ PageGroupResponse;
export type ListGroupsApiArg = {
  cursor?: string | null;
  limit?: number;
  kind?: GroupKind | null;
  key?: string | null;
  search?: string;
  isMember?: boolean | null;
  /** en-US sorts crop groups by their US names */
  locale?: string;
};
export type ListSuggestedGroupsApiResponse =
  /** status 200 Successful Response */ PageGroupResponse;
export type ListSuggestedGroupsApiArg = void;
export type GetGroupApiResponse =
  /** status 200 Successful Response */ GroupResponse;
export type GetGroupApiArg = {
  id: string;
};
export type JoinGroupApiResponse = unknown;
export type JoinGroupApiArg = {
  id: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  id: string;
};
export type ListPostsApiResponse =
  /** status 200 Successful Response */ PagePostResponse;
export type ListPostsApiArg = {
  cursor?: string | null;
  limit?: number;
  groupId?: string | null;
  authorId?: string | null;
};
export type CreatePostApiResponse =
  /** status 201 Successful Response */ PostResponse;
export type CreatePostApiArg = {
  postCreate: PostCreate;
};
export type GetPostApiResponse =
  /** status 200 Successful Response */ PostResponse;
export type GetPostApiArg = {
  id: string;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  id: string;
};
export type LikePostApiResponse =
  /** status 200 Successful Response */ LikeResponse;
export type LikePostApiArg = {
  id: string;
};
export type UnlikePostApiResponse =
  /** status 200 Successful Response */ LikeResponse;
export type UnlikePostApiArg = {
  id: string;
};
export type ReportPostApiResponse = unknown;
export type ReportPostApiArg = {
  id: string;
  reportCreate: ReportCreate;
};
export type ListCommentsApiResponse =
  /** status 200 Successful Response */ PageCommentResponse;
export type ListCommentsApiArg = {
  cursor?: string | null;
  limit?: number;
  postId: string;
};
export type CreateCommentApiResponse =
  /** status 201 Successful Response */ CommentResponse;
export type CreateCommentApiArg = {
  commentCreate: CommentCreate;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type ReportCommentApiResponse = unknown;
export type ReportCommentApiArg = {
  id: string;
  reportCreate: ReportCreate;
};
export type GetPublicProfileApiResponse =
  /** status 200 Successful Response */ PublicProfile;
export type GetPublicProfileApiArg = {
  id: string;
};
export type FollowUserApiResponse = unknown;
export type FollowUserApiArg = {
  id: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  id: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type ListFollowedUsersApiResponse =
  /** status 200 Successful Response */ PagePublicUser;
export type ListFollowedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListFollowersApiResponse =
  /** status 200 Successful Response */ PagePublicUser;
export type ListFollowersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Successful Response */ PagePublicUser;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListNearbyActivitiesApiResponse =
  /** status 200 Successful Response */ PageNearbyActivity;
export type ListNearbyActivitiesApiArg = {
  lat: number;
  lng: number;
  cursor?: string | null;
  limit?: number;
};
export type ListNearbyPlacesApiResponse =
  /** status 200 Successful Response */ PageNearbyPlace;
export type ListNearbyPlacesApiArg = {
  lat: number;
  lng: number;
  cursor?: string | null;
  limit?: number;
};
export type CreatePlaceApiResponse =
  /** status 201 Successful Response */ PlaceResponse;
export type CreatePlaceApiArg = {
  placeCreate: PlaceCreate;
};
export type UpdatePlaceApiResponse =
  /** status 200 Successful Response */ PlaceResponse;
export type UpdatePlaceApiArg = {
  id: string;
  placeUpdate: PlaceUpdate;
};
export type DeletePlaceApiResponse = unknown;
export type DeletePlaceApiArg = {
  id: string;
};
export type ReportPlaceApiResponse = unknown;
export type ReportPlaceApiArg = {
  id: string;
  reportCreate: ReportCreate;
};
export type ListBadgesApiResponse =
  /** status 200 Successful Response */ PageBadgeResponse;
export type ListBadgesApiArg = void;
export type ListChallengesApiResponse =
  /** status 200 Successful Response */ PageChallengeResponse;
export type ListChallengesApiArg = void;
export type GetFeaturedChallengeApiResponse =
  /** status 200 Successful Response */ FeaturedChallenge;
export type GetFeaturedChallengeApiArg = void;
export type JoinChallengeApiResponse = unknown;
export type JoinChallengeApiArg = {
  id: string;
};
export type LeaveChallengeApiResponse = unknown;
export type LeaveChallengeApiArg = {
  id: string;
};
export type GetLeaderboardApiResponse =
  /** status 200 Successful Response */ LeaderboardResponse;
export type GetLeaderboardApiArg = {
  cursor?: string | null;
  limit?: number;
  /** kind:key:month. The default is the user's region in the current month */
  boardKey?: string | null;
};
export type GetLeaderboardOptionsApiResponse =
  /** status 200 Successful Response */ LeaderboardOptions;
export type GetLeaderboardOptionsApiArg = void;
export type GetLeaderboardPreferencesApiResponse =
  /** status 200 Successful Response */ LeaderboardPreferences;
export type GetLeaderboardPreferencesApiArg = void;
export type SetLeaderboardPreferencesApiResponse =
  /** status 200 Successful Response */ LeaderboardPreferences;
export type SetLeaderboardPreferencesApiArg = {
  leaderboardPreferences: LeaderboardPreferences;
};
export type ListModeratedPostsApiResponse =
  /** status 200 Successful Response */ PageModeratedPost;
export type ListModeratedPostsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: "reported" | "hidden";
};
export type CountReportedContentApiResponse =
  /** status 200 Successful Response */ ModerationCounts;
export type CountReportedContentApiArg = void;
export type ListModeratedCommentsApiResponse =
  /** status 200 Successful Response */ PageModeratedComment;
export type ListModeratedCommentsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: "reported" | "hidden";
};
export type ModerateCommentApiResponse = unknown;
export type ModerateCommentApiArg = {
  id: string;
  moderationRequest: ModerationRequest;
};
export type ListModeratedPlacesApiResponse =
  /** status 200 Successful Response */ PageModeratedPlace;
export type ListModeratedPlacesApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: "reported" | "hidden";
};
export type ModeratePlaceApiResponse = unknown;
export type ModeratePlaceApiArg = {
  id: string;
  moderationRequest: ModerationRequest;
};
export type ListSuspendedUsersApiResponse =
  /** status 200 Successful Response */ PagePublicUser;
export type ListSuspendedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SuspendUserApiResponse = unknown;
export type SuspendUserApiArg = {
  id: string;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  id: string;
};
export type ModeratePostApiResponse = unknown;
export type ModeratePostApiArg = {
  postId: string;
  moderationRequest: ModerationRequest;
};
export type RequireLiveUpgradeApiResponse =
  /** status 200 Each message of the socket */ LiveEvent;
export type RequireLiveUpgradeApiArg = void;
export type HealthResponse = {
  status: "ok";
};
export type FieldError = {
  field: string;
  code: string;
  message: string;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: FieldError[];
};
export type Provider = "apple" | "google";
export type AppConfig = {
  providers: Provider[];
  googleWebClientId: string | null;
  googleIosClientId: string | null;
  contactEmail: string;
};
export type SkillLevel = "pro" | "amateur";
export type Region = {
  code: string;
  name: string;
  nameEn: string;
  nameFr: string;
  countryEn: string;
  countryFr: string;
  lat: number;
  lng: number;
};
export type Language = "en" | "fr";
export type UnitSystem = "metric" | "imperial";
export type UserResponse = {
  id: string;
  email: string | null;
  hasPassword: boolean;
  displayName: string;
  skillLevel: SkillLevel;
  regionCode: string | null;
  region: Region | null;
  cropTypes: string[];
  homeLat: number | null;
  homeLng: number | null;
  timeZone: string;
  language: Language;
  unitSystem: UnitSystem;
  peerComparisonOptIn: boolean;
  siret: string | null;
  isOrganic: boolean;
  isModerator: boolean;
  /** Only in the response to the request that sets it. */
  pushToken?: string | null;
  createdAt: string;
  deletionRequestedAt: string | null;
};
export type AuthResponse = {
  token: string;
  user: UserResponse;
};
export type SignUpRequest = {
  email: string;
  password: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type CodeRequest = {
  email: string;
  /** Defaults to the account's. */
  language?: Language | null;
};
export type CodeSignInRequest = {
  email: string;
  code: string;
  /** Used for a new account. */
  language?: Language;
};
export type ProviderSignInRequest = {
  provider: Provider;
  identityToken: string;
  /** The value whose SHA-256 hex digest the app passed to Apple. */
  nonce?: string | null;
  /** Apple's code, needed to revoke access on account deletion. */
  authorizationCode?: string | null;
  /** The name that Apple gives the app on the first sign-in only. */
  displayName?: string | null;
  /** Used for a new account. */
  language?: Language;
};
export type UserUpdate = {
  displayName?: string;
  skillLevel?: SkillLevel;
  regionCode?: string;
  cropTypes?: string[];
  homeLat?: number | null;
  homeLng?: number | null;
  timeZone?: string;
  language?: Language;
  unitSystem?: UnitSystem;
  peerComparisonOptIn?: boolean;
  siret?: string | null;
  isOrganic?: boolean;
  /** Of this session's phone. Null removes it. */
  pushToken?: string | null;
};
export type AccountSecurity = {
  providers: Provider[];
  otherSessionCount: number;
  isCurrentPasswordRequired: boolean;
};
export type PasswordChange = {
  currentPassword?: string | null;
  newPassword: string;
};
export type Crop = {
  id: string;
  nameEn: string;
  nameFr: string;
  pluralEn: string;
  pluralFr: string;
  nameEnUs?: string | null;
  pluralEnUs?: string | null;
  synonymsEn: string[];
  synonymsFr: string[];
  category: "vegetable" | "fruit" | "herb";
  family: string;
  isPerennial: boolean;
  eppoCode: string | null;
  plantingMonthsOutdoor: number[];
  harvestMonths: number[];
  daysToFirstHarvest: number | null;
  frostTolerance: ("tender" | "half-hardy" | "hardy") | null;
  yieldKgM2: number | null;
  priceEurKg: number;
  shopCo2eKgPerKg: number | null;
};
export type PageCrop = {
  items: Crop[];
  nextCursor: string | null;
};
export type PageRegion = {
  items: Region[];
  nextCursor: string | null;
};
export type PlotKind = "field" | "market_garden" | "vegetable_garden";
export type AreaUnit = "m\u00B2" | "ha";
export type Coordinate = {
  lat: number;
  lng: number;
};
export type CropArea = {
  crop: string;
  season: number;
  areaM2: number;
};
export type PlotResponse = {
  id: string;
  ownerId: string;
  revision: number;
  createdAt: string;
  name: string;
  kind: PlotKind;
  areaM2: number;
  areaUnit?: AreaUnit | null;
  centroid: Coordinate;
  polygon: Coordinate[] | null;
  isLocationDefaulted: boolean;
  crops: string[];
  cropAreas: CropArea[];
  covered: boolean;
  archived: boolean;
  madeDefaultAt: string | null;
};
export type PagePlotResponse = {
  items: PlotResponse[];
  nextCursor: string | null;
};
export type PlotCreate = {
  areaUnit?: AreaUnit | null;
  polygon?: Coordinate[] | null;
  isLocationDefaulted?: boolean;
  crops?: string[];
  cropAreas?: CropArea[];
  covered?: boolean;
  archived?: boolean;
  madeDefaultAt?: string | null;
  id: string;
  name: string;
  kind: PlotKind;
  areaM2: number;
  /** Defaults to that of polygon, else the home location, else that of the region */
  centroid?: Coordinate;
  createdAt?: string;
};
export type PlotUpdate = {
  areaUnit?: AreaUnit | null;
  polygon?: Coordinate[] | null;
  isLocationDefaulted?: boolean;
  crops?: string[];
  cropAreas?: CropArea[];
  covered?: boolean;
  archived?: boolean;
  madeDefaultAt?: string | null;
  name?: string;
  kind?: PlotKind;
  areaM2?: number;
  centroid?: Coordinate;
};
export type ActivityType =
  | "sowing"
  | "harvest"
  | "watering"
  | "fertilizing"
  | "treatment"
  | "maintenance";
export type QuantityUnit = "kg" | "g" | "L" | "unit";
export type CostLine = {
  label: string;
  amountEur: number;
};
export type Treatment = {
  authorizationNumber: string | null;
  target: string | null;
  treatedAreaM2: number | null;
  treatedAreaUnit?: AreaUnit | null;
  growthStage: string | null;
  preHarvestIntervalDays: number | null;
};
export type ActivityResponse = {
  id: string;
  ownerId: string;
  revision: number;
  plotId: string;
  crop: string | null;
  variety: string | null;
  type: ActivityType;
  at: string;
  quantity: number | null;
  unit: QuantityUnit | null;
  itemCount: number | null;
  laborMin: number;
  costs: CostLine[];
  product: string | null;
  isCompost: boolean;
  treatment: Treatment | null;
  salePricePerKgEur: number | null;
  note: string;
  photoUrls: string[];
  shared: boolean;
  lat: number | null;
  lng: number | null;
};
export type PageActivityResponse = {
  items: ActivityResponse[];
  nextCursor: string | null;
};
export type EarnedBadge = {
  code: string;
  title: string;
};
export type ShareRefusal = "posting_suspended" | "post_hidden" | "rate_limited";
export type ActivityWriteResponse = {
  id: string;
  ownerId: string;
  revision: number;
  plotId: string;
  crop: string | null;
  variety: string | null;
  type: ActivityType;
  at: string;
  quantity: number | null;
  unit: QuantityUnit | null;
  itemCount: number | null;
  laborMin: number;
  costs: CostLine[];
  product: string | null;
  isCompost: boolean;
  treatment: Treatment | null;
  salePricePerKgEur: number | null;
  note: string;
  photoUrls: string[];
  shared: boolean;
  lat: number | null;
  lng: number | null;
  earnedBadges: EarnedBadge[];
  /** Why the activity was saved with shared=false */
  shareRefusal?: ShareRefusal;
};
export type TreatmentFields = {
  authorizationNumber?: string | null;
  target?: string | null;
  treatedAreaM2?: number | null;
  treatedAreaUnit?: AreaUnit | null;
  growthStage?: string | null;
  preHarvestIntervalDays?: number | null;
};
export type ActivityCreate = {
  crop?: string | null;
  variety?: string | null;
  quantity?: number | null;
  unit?: QuantityUnit | null;
  itemCount?: number | null;
  laborMin?: number;
  costs?: CostLine[];
  product?: string | null;
  isCompost?: boolean;
  treatment?: TreatmentFields | null;
  salePricePerKgEur?: number | null;
  note?: string;
  shared?: boolean;
  lat?: number | null;
  lng?: number | null;
  id: string;
  plotId: string;
  type: ActivityType;
  at: string;
  photoUrls?: string[];
};
export type ActivityUpdate = {
  crop?: string | null;
  variety?: string | null;
  quantity?: number | null;
  unit?: QuantityUnit | null;
  itemCount?: number | null;
  laborMin?: number;
  costs?: CostLine[];
  product?: string | null;
  isCompost?: boolean;
  treatment?: TreatmentFields | null;
  salePricePerKgEur?: number | null;
  note?: string;
  shared?: boolean;
  lat?: number | null;
  lng?: number | null;
  plotId?: string;
  type?: ActivityType;
  at?: string;
  addedPhotoUrls?: string[];
  removedPhotoUrls?: string[];
};
export type TaskStatus = "open" | "done" | "skipped";
export type TaskResponse = {
  id: string;
  ownerId: string;
  revision: number;
  createdAt: string;
  title: string;
  plotId: string | null;
  dueDate: string;
  estMin: number;
  status: TaskStatus;
  activityType: ActivityType | null;
  crop: string | null;
  note: string;
  repeatEveryDays: number | null;
  activityId: string | null;
};
export type PageTaskResponse = {
  items: TaskResponse[];
  nextCursor: string | null;
};
export type TaskCreate = {
  plotId?: string | null;
  estMin?: number;
  status?: TaskStatus;
  activityType?: ActivityType | null;
  crop?: string | null;
  note?: string;
  repeatEveryDays?: number | null;
  activityId?: string | null;
  id: string;
  title: string;
  dueDate: string;
};
export type TaskUpdate = {
  plotId?: string | null;
  estMin?: number;
  status?: TaskStatus;
  activityType?: ActivityType | null;
  crop?: string | null;
  note?: string;
  repeatEveryDays?: number | null;
  activityId?: string | null;
  title?: string;
  dueDate?: string;
};
export type WeatherStatus = "ok" | "pending" | "unavailable" | "no_source";
export type WeatherCondition =
  | "clear"
  | "mostly_clear"
  | "partly_cloudy"
  | "cloudy"
  | "fog"
  | "showers"
  | "light_rain"
  | "rain"
  | "heavy_rain"
  | "sleet"
  | "snow"
  | "thunderstorm"
  | "unknown";
export type ForecastHour = {
  time: string;
  /** 1 at first, then 6; 0 for the last step */
  periodHours: number;
  tempC: number;
  precipMm: number;
  windSpeedMPerS: number | null;
  humidityPercent: number | null;
  /** The source's code; night variants end in _night */
  symbol: string | null;
  condition: WeatherCondition;
};
export type ForecastDay = {
  date: string;
  minTempC: number;
  maxTempC: number;
  precipMm: number;
  symbol: string | null;
  condition: WeatherCondition;
};
export type SkipWateringAdvice = {
  code: "skip_watering";
  plotId: string;
  date: string;
  precipMm: number;
};
export type FrostAdvice = {
  code: "frost";
  plotId: string;
  date: string;
  minTempC: number;
  crops: string[];
};
export type WeatherResponse = {
  plotId: string;
  status: WeatherStatus;
  fetchedAt: string | null;
  /** In order, starting up to a day in the past */
  hours: ForecastHour[];
  /** From today, in the user's time zone */
  days: ForecastDay[];
  advice: (SkipWateringAdvice | FrostAdvice)[];
};
export type PlotAdvice = {
  fetchedAt: string | null;
  advice: (SkipWateringAdvice | FrostAdvice)[];
};
export type AdviceResponse = {
  /** One for each unarchived plot that has advice */
  items: PlotAdvice[];
};
export type FrostWarning = {
  kind: "frost_warning";
  date: string;
  minTempC: number;
  plotIds: string[];
  crops: string[];
};
export type TaskDigest = {
  kind: "task_digest";
  date: string;
  dueCount: number;
  overdueCount: number;
};
export type NewComment = {
  actorId: string;
  actorName: string;
  kind: "new_comment";
  postId: string;
  commentId: string;
  text: string;
};
export type NewFollower = {
  actorId: string;
  actorName: string;
  kind: "new_follower";
};
export type PostHidden = {
  kind: "post_hidden";
  postId: string;
};
export type CommentHidden = {
  kind: "comment_hidden";
  postId: string;
  commentId: string;
  text: string;
};
export type PlaceHidden = {
  kind: "place_hidden";
  placeId: string;
  name: string;
};
export type SuspensionChanged = {
  kind: "suspension_changed";
  isSuspended: boolean;
};
export type ContentReported = {
  kind: "content_reported";
  contentKind: "post" | "comment" | "place";
  contentId: string;
};
export type ChallengeCompleted = {
  kind: "challenge_completed";
  challengeId: string;
  title: string;
};
export type NotificationResponse = {
  id: string;
  content:
    | FrostWarning
    | TaskDigest
    | NewComment
    | NewFollower
    | PostHidden
    | CommentHidden
    | PlaceHidden
    | SuspensionChanged
    | ContentReported
    | ChallengeCompleted;
  createdAt: string;
  readAt: string | null;
};
export type PageNotificationResponse = {
  items: NotificationResponse[];
  nextCursor: string | null;
};
export type UnreadCountResponse = {
  unreadCount: number;
};
export type NotificationKind =
  | "frost_warning"
  | "task_digest"
  | "new_comment"
  | "new_follower"
  | "post_hidden"
  | "comment_hidden"
  | "place_hidden"
  | "suspension_changed"
  | "content_reported"
  | "challenge_completed";
export type NotificationPreferences = {
  mutedKinds: NotificationKind[];
};
export type UploadResponse = {
  urls: string[];
};
export type BodyUploadPhotos = {
  files: Blob[];
  ids?: string[] | null;
};
export type PhotoSize = "full" | "thumbnail";
export type RecordKind = "plot" | "activity" | "task";
export type DeletedRecord = {
  kind: RecordKind;
  id: string;
  revision: number;
};
export type SyncResponse = {
  plots: PlotResponse[];
  activities: ActivityResponse[];
  tasks: TaskResponse[];
  deleted: DeletedRecord[];
  cursor: number;
  hasMore: boolean;
  backupRevision?: number;
};
export type RowErrorCode =
  | "above_header"
  | "repeated_header"
  | "total_row"
  | "too_many_cells"
  | "split_number"
  | "adjacent_table"
  | "uncalculated_formula"
  | "missing_value"
  | "invalid_value"
  | "invalid_date"
  | "missing_year"
  | "future_date"
  | "invalid_number"
  | "out_of_range"
  | "text_too_long"
  | "unknown_type"
  | "unknown_unit"
  | "conflicting_units"
  | "weight_required"
  | "unsupported_currency"
  | "too_many_names";
export type ImportField =
  | "date"
  | "time"
  | "type"
  | "plot"
  | "plot_area"
  | "crop"
  | "variety"
  | "quantity"
  | "ounces"
  | "unit"
  | "item_count"
  | "labor"
  | "cost"
  | "cost_label"
  | "sale_price"
  | "product"
  | "compost"
  | "authorization_number"
  | "target"
  | "treated_area"
  | "growth_stage"
  | "pre_harvest_interval"
  | "note"
  | "activity_id";
export type ImportRowError = {
  /** The row number that a spreadsheet shows. */
  row: number;
  code: RowErrorCode;
  field: ImportField | null;
  /** The header of the column. */
  column: string | null;
  value: string | null;
};
export type ImportErrorGroup = {
  firstError: ImportRowError;
  rows: number[];
};
export type QuestionKind =
  | "sheet_name"
  | "encoding"
  | "columns"
  | "date_order"
  | "decimal_separator"
  | "split_number"
  | "labor_unit"
  | "default_type"
  | "default_plot"
  | "default_date"
  | "default_year"
  | "default_unit"
  | "default_crop"
  | "crop"
  | "item_weight"
  | "plot";
export type QuestionStatus = "required" | "optional" | "answered";
export type ImportUnit =
  | "kg"
  | "g"
  | "t"
  | "lb"
  | "oz"
  | "L"
  | "mL"
  | "m3"
  | "gal"
  | "unit"
  | "bunch"
  | "head"
  | "crate"
  | "punnet";
export type DateOrder = "day_first" | "month_first";
export type DecimalSeparator = "point" | "comma";
export type ImportQuestion = {
  kind: QuestionKind;
  status: QuestionStatus;
  /** The name in the file for `crop` and `plot`; the crop id for `item_weight`. */
  subject: string | null;
  /** What an `item_weight` question counts. */
  unit: ImportUnit | null;
  /** The first ambiguous cell. */
  sample: string | null;
  /** What the rest of the file implies. It applies while the status is `optional`. */
  inferredAnswer: DateOrder | DecimalSeparator | null;
  /** Applied only when sent in options.crops. */
  suggestedCrop: string | null;
  suggestedVariety: string | null;
  firstRow: number;
  rowCount: number;
};
export type CodePage = "cp1252" | "mac-roman" | "cp850";
export type EncodingSample = {
  encoding: CodePage;
  text: string;
  isUsed: boolean;
};
export type ImportColumn = {
  index: number;
  header: string;
  field: ImportField | null;
  guessedField: ImportField | null;
  samples: string[];
};
export type ImportTypeTotal = {
  type: ActivityType;
  activityCount: number;
};
export type ImportCropTotal = {
  crop: string;
  activityCount: number;
  harvestKg: number;
};
export type ImportTotals = {
  harvestKg: number;
  costEur: number;
  laborMin: number;
  firstDate: string | null;
  lastDate: string | null;
  types: ImportTypeTotal[];
  /** By descending harvestKg. */
  crops: ImportCropTotal[];
};
export type ImportPreviewRow = {
  row: number;
  at: string;
  type: ActivityType;
  plotName: string;
  crop: string | null;
  variety: string | null;
  quantity: number | null;
  unit: QuantityUnit | null;
  itemCount: number | null;
  laborMin: number;
  costEur: number;
  product: string | null;
  note: string;
};
export type ImportResult = {
  /** null for a dry run and when no row is new. */
  id: string | null;
  /** In a dry run, the rows that are ready to import. */
  importedCount: number;
  /** The rows that are already in the logbook. */
  skippedCount: number;
  /** The rows that depend on a required question. */
  pendingCount: number;
  errorCount: number;
  /** At most 1000, by row. */
  errors: ImportRowError[];
  /** Lists every row in errorCount. */
  errorGroups: ImportErrorGroup[];
  questions: ImportQuestion[];
  /** Empty for a text file. */
  sheetNames: string[];
  sheetName: string | null;
  /** The answers to the `encoding` question. Empty for ASCII and Unicode. */
  encodingSamples: EncodingSample[];
  columns: ImportColumn[];
  /** Of the rows in importedCount. */
  totals: ImportTotals;
  previewRows: ImportPreviewRow[];
  newPlotNames: string[];
  earnedBadges: EarnedBadge[];
};
export type ColumnChoice = {
  index: number;
  /** null ignores the column. */
  field: ImportField | null;
};
export type SplitNumberReading = "one_number" | "two_cells";
export type LaborUnit = "minutes" | "hours";
export type CropChoice = {
  /** The subject of a `crop` question. */
  name: string;
  /** A catalog id or the name of a custom crop. */
  crop: string;
  /** For the rows without a variety. */
  variety?: string | null;
};
export type ItemWeight = {
  /** The subject of an `item_weight` question. */
  crop: string;
  unit: ImportUnit;
  weightG: number;
};
export type PlotChoice = {
  /** The subject of a `plot` question. */
  name: string;
  /** Creates the plot. */
  areaM2?: number | null;
  /** Uses an existing plot instead. */
  plotId?: string | null;
};
export type ImportOptions = {
  sheetName?: string | null;
  encoding?: CodePage | null;
  /** A column that is not listed keeps its guess. */
  columns?: ColumnChoice[];
  dateOrder?: DateOrder | null;
  decimalSeparator?: DecimalSeparator | null;
  splitNumber?: SplitNumberReading | null;
  laborUnit?: LaborUnit | null;
  defaultDate?: string | null;
  defaultYear?: number | null;
  defaultUnit?: ImportUnit | null;
  defaultCrop?: string | null;
  crops?: CropChoice[];
  itemWeights?: ItemWeight[];
  plots?: PlotChoice[];
};
export type ImportForm = {
  file: Blob;
  plotId?: string | null;
  type?: ActivityType | null;
  dryRun?: boolean;
  options?: ImportOptions | null;
};
export type ImportSummary = {
  id: string;
  createdAt: string;
  fileName: string;
  importedCount: number;
  harvestKg: number;
  firstDate: string;
  lastDate: string;
};
export type PageImportSummary = {
  items: ImportSummary[];
  nextCursor: string | null;
};
export type AnalyticsPeriod = {
  season: number | null;
  fromDate: string;
  toDate: string;
  currentSeason: number;
  seasonStartMonth: number;
};
export type AnalyticsConstants = {
  fertilizerCo2eKgPerKg: number;
  treatmentCo2eKgPerKg: number;
  defaultWeeklyWaterLPerM2: number;
  minPeerCount: number;
  recommendationThresholdPercent: number;
};
export type MonthFigures = {
  harvestKg: number;
  areaM2: number | null;
  yieldKgPerM2: number | null;
  costEur: number;
  costPerKgEur: number | null;
  revenueEur: number | null;
  savingsEur: number | null;
  isAboveBaseline: boolean;
  waterL: number;
  waterLPerM2: number | null;
  waterSavedL: number | null;
  co2eKg: number | null;
  laborMin: number;
  month: string;
};
export type LabelCost = {
  label: string;
  costEur: number;
  sharePercent: number;
};
export type TypeLabor = {
  type: ActivityType;
  laborMin: number;
  sharePercent: number;
};
export type PlotWater = {
  plotId: string;
  plotName: string;
  areaM2: number;
  isAreaApproximate: boolean;
  wateredWeekCount: number;
  baselineWaterLPerM2: number;
  isBaselineEstimate: boolean;
  baselineWaterL: number;
  waterL: number;
  waterSavedL: number | null;
};
export type CostAbovePeers = {
  code: "cost_above_peers";
  crop: string;
  costPerKgEur: number;
  medianCostPerKgEur: number;
  differencePercent: number;
  costEur: number;
  largestCost: LabelCost;
};
export type CropWaterAboveBaseline = {
  waterL: number;
  baselineWaterL: number;
  isBaselineEstimate: boolean;
  /** Null when the baseline is 0. */
  differencePercent: number | null;
  code: "crop_water_above_baseline";
  crop: string;
};
export type FrostForecast = {
  date: string;
  plotId: string;
  plotNames: string[];
  code: "frost_forecast";
  minTempC: number;
  crops: string[];
};
export type PlotWaterAboveBaseline = {
  waterL: number;
  baselineWaterL: number;
  isBaselineEstimate: boolean;
  /** Null when the baseline is 0. */
  differencePercent: number | null;
  code: "plot_water_above_baseline";
  plotId: string;
  plotName: string;
};
export type RainForecast = {
  date: string;
  plotId: string;
  plotNames: string[];
  code: "rain_forecast";
  precipMm: number;
};
export type PriceSource = "sale_price" | "latest_price" | "reference_price";
export type RevenueLine = {
  source: PriceSource;
  harvestKg: number;
  pricePerKgEur: number;
  revenueEur: number;
};
export type RevenueOperands = {
  lines: RevenueLine[];
  excludedHarvestKg: number;
};
export type SavingsOperands = {
  countedHarvestKg: number;
  excludedHarvestKg: number;
  baselineCostPerKgEur: number | null;
  baselineCostEur: number | null;
  signedSavingsEur: number | null;
  isBaselineEstimate: boolean;
};
export type WaterOperands = {
  wateredAreaM2: number;
  baselineWaterLPerM2: number | null;
  baselineWaterL: number | null;
  isBaselineEstimate: boolean;
};
export type Co2Operands = {
  fertilizerKg: number;
  fertilizerCo2eKg: number;
  treatmentKg: number;
  treatmentCo2eKg: number;
  hasExcludedCompost: boolean;
  hasUnmeasuredInputs: boolean;
  countedHarvestKg: number;
  excludedHarvestKg: number;
  shopCo2eKgPerKg: number | null;
  shopCo2eKg: number | null;
};
export type Operands = {
  revenue: RevenueOperands;
  savings: SavingsOperands;
  water: WaterOperands;
  co2: Co2Operands;
};
export type MissingReason =
  | "no_activity"
  | "no_harvest"
  | "no_costs"
  | "no_price"
  | "no_baseline"
  | "no_watering_in_liters"
  | "approximate_area"
  | "no_input_quantity"
  | "no_footprint";
export type MissingReasons = {
  areaM2: MissingReason | null;
  yieldKgPerM2: MissingReason | null;
  costPerKgEur: MissingReason | null;
  revenueEur: MissingReason | null;
  marginEur: MissingReason | null;
  marginPerM2Eur: MissingReason | null;
  savingsEur: MissingReason | null;
  waterLPerM2: MissingReason | null;
  waterSavedL: MissingReason | null;
  co2eKg: MissingReason | null;
  co2SavedKg: MissingReason | null;
};
export type Figures = {
  harvestKg: number;
  areaM2: number | null;
  yieldKgPerM2: number | null;
  costEur: number;
  costPerKgEur: number | null;
  revenueEur: number | null;
  savingsEur: number | null;
  isAboveBaseline: boolean;
  waterL: number;
  waterLPerM2: number | null;
  waterSavedL: number | null;
  co2eKg: number | null;
  laborMin: number;
  isAreaApproximate: boolean;
  hasCosts: boolean;
  isRevenueEstimate: boolean;
  marginEur: number | null;
  marginPerM2Eur: number | null;
  waterAreaM2: number;
  co2SavedKg: number | null;
  operands: Operands;
  missingReasons: MissingReasons;
};
export type CropFigures = {
  harvestKg: number;
  areaM2: number | null;
  yieldKgPerM2: number | null;
  costEur: number;
  costPerKgEur: number | null;
  revenueEur: number | null;
  savingsEur: number | null;
  isAboveBaseline: boolean;
  waterL: number;
  waterLPerM2: number | null;
  waterSavedL: number | null;
  co2eKg: number | null;
  laborMin: number;
  isAreaApproximate: boolean;
  hasCosts: boolean;
  isRevenueEstimate: boolean;
  marginEur: number | null;
  marginPerM2Eur: number | null;
  waterAreaM2: number;
  co2SavedKg: number | null;
  operands: Operands;
  missingReasons: MissingReasons;
  crop: string;
};
export type PlotArea = {
  plotId: string;
  plotName: string;
  areaM2: number;
  harvestKg: number;
};
export type RankingEntry = {
  crop: string | null;
  variety: string | null;
  plotId: string | null;
  plotName: string | null;
  marginEur: number;
  marginPerM2Eur: number;
  revenueEur: number | null;
  isRevenueEstimate: boolean;
  costEur: number;
  hasCosts: boolean;
  costPerKgEur: number | null;
  harvestKg: number;
  areaM2: number;
  isAreaApproximate: boolean;
  yieldKgPerM2: number | null;
};
export type Ranking = {
  byMargin: RankingEntry[];
  byMarginPerM2: RankingEntry[];
};
export type PracticeFigures = {
  areaM2: number;
  isAreaApproximate: boolean;
  yieldKgPerM2: number;
  marginPerM2Eur: number | null;
  isRevenueEstimate: boolean;
  waterLPerM2: number | null;
  fertilizerKgPerM2: number | null;
  hasCompost: boolean;
  treatmentKgPerM2: number | null;
  laborMinPerM2: number | null;
  costPerM2Eur: number | null;
};
export type PracticeComparison = {
  crop: string;
  bestPlotId: string | null;
  bestPlotName: string | null;
  bestSeason: number | null;
  best: PracticeFigures;
  rest: PracticeFigures;
  restCount: number;
};
export type Practices = {
  crops: Ranking;
  plots: Ranking;
  varieties: Ranking;
  plotComparisons: PracticeComparison[];
};
export type AnalyticsResponse = {
  period: AnalyticsPeriod;
  constants: AnalyticsConstants;
  months: MonthFigures[];
  costsByLabel: LabelCost[];
  laborByType: TypeLabor[];
  waterByPlot: PlotWater[];
  recommendations: (
    | ({
        code: "cost_above_peers";
      } & CostAbovePeers)
    | ({
        code: "crop_water_above_baseline";
      } & CropWaterAboveBaseline)
    | ({
        code: "frost_forecast";
      } & FrostForecast)
    | ({
        code: "plot_water_above_baseline";
      } & PlotWaterAboveBaseline)
    | ({
        code: "rain_forecast";
      } & RainForecast)
  )[];
  isEmpty: boolean;
  remainingActivityCount: number;
  seasons: number[];
  totals: Figures;
  crops: CropFigures[];
  areaByPlot: PlotArea[];
  practices: Practices;
};
export type BaselineResponse = {
  ownerId: string;
  crop: string;
  conventionalCostPerKgEur: number | null;
  conventionalWaterLPerM2: number | null;
  isCostDefault: boolean;
  isWaterDefault: boolean;
  defaultCostPerKgEur: number | null;
  defaultWeeklyWaterLPerM2: number;
};
export type CropPlotArea = {
  plotId: string;
  plotName: string;
  areaM2: number;
  harvestKg: number;
  plotAreaM2: number;
  hasOwnArea: boolean;
  isAreaApproximate: boolean;
  isCounted: boolean;
  wholePlotSharePercent: number;
};
export type PlotSeason = {
  plotId: string;
  season: number;
};
export type ComparisonStatus = "ok" | "too_few_peers" | "opted_out";
export type ComparisonMetric = "yieldKgPerM2" | "costPerKgEur" | "waterLPerM2";
export type MetricComparison = {
  metric: ComparisonMetric;
  status: ComparisonStatus;
  value: number | null;
  median: number | null;
  differencePercent: number | null;
};
export type Comparison = {
  status: ComparisonStatus;
  medianYieldKgPerM2: number | null;
  medianCostPerKgEur: number | null;
  medianWaterLPerM2: number | null;
  metrics: MetricComparison[];
};
export type SeasonYield = {
  season: number;
  isFinished: boolean;
  harvestKg: number;
  areaM2: number;
  isAreaApproximate: boolean;
  yieldKgPerM2: number;
};
export type YieldChange = {
  previous: SeasonYield;
  latest: SeasonYield;
  differencePercent: number;
};
export type PredictionStatus = "ok" | "not_enough_data";
export type Prediction = {
  status: PredictionStatus;
  season: number | null;
  yieldKgPerM2: number | null;
  slopeKgPerM2: number | null;
  isFallingTrend: boolean;
  isProvisional: boolean;
  isAreaApproximate: boolean;
  points: SeasonYield[];
};
export type CropAnalyticsResponse = {
  period: AnalyticsPeriod;
  constants: AnalyticsConstants;
  months: MonthFigures[];
  costsByLabel: LabelCost[];
  laborByType: TypeLabor[];
  waterByPlot: PlotWater[];
  recommendations: (
    | ({
        code: "cost_above_peers";
      } & CostAbovePeers)
    | ({
        code: "crop_water_above_baseline";
      } & CropWaterAboveBaseline)
    | ({
        code: "frost_forecast";
      } & FrostForecast)
    | ({
        code: "plot_water_above_baseline";
      } & PlotWaterAboveBaseline)
    | ({
        code: "rain_forecast";
      } & RainForecast)
  )[];
  crop: string;
  figures: CropFigures;
  baseline: BaselineResponse;
  areaByPlot: CropPlotArea[];
  areaSeasons: PlotSeason[];
  comparison: Comparison;
  seasonYields: SeasonYield[];
  yieldChange: YieldChange | null;
  prediction: Prediction;
  plotComparison: PracticeComparison | null;
  seasonComparison: PracticeComparison | null;
};
export type BaselineUpdate = {
  conventionalCostPerKgEur?: number | null;
  conventionalWaterLPerM2?: number | null;
};
export type GroupKind = "region" | "crop" | "skill";
export type GroupResponse = {
  id: string;
  kind: GroupKind;
  /** A region code, a crop id or a skill level */
  key: string;
  /** In the language of the viewer's profile */
  name: string;
  countryName: string | null;
  memberCount: number;
  isMember: boolean;
};
export type PageGroupResponse = {
  items: GroupResponse[];
  nextCursor: string | null;
};
export type PublicUser = {
  id: string;
  displayName: string;
  /** Null when isDeleted */
  skillLevel: SkillLevel | null;
  isDeleted: boolean;
};
export type ContentStatus = "visible" | "reported" | "hidden";
export type GroupSummary = {
  id: string;
  kind: GroupKind;
  /** A region code, a crop id or a skill level */
  key: string;
  /** In the language of the viewer's profile */
  name: string;
};
export type PublicActivity = {
  id: string;
  type: ActivityType;
  crop: string | null;
  variety: string | null;
  date: string;
  quantity: number | null;
  unit: QuantityUnit | null;
  note: string;
  photoUrls: string[];
};
export type PublicLocation = {
  lat: number;
  lng: number;
  /** From the viewer's home, else their region */
  distanceKm: number | null;
};
export type PostResponse = {
  id: string;
  authorId: string;
  author: PublicUser;
  text: string;
  createdAt: string;
  isOwn: boolean;
  isReportedByViewer: boolean;
  status: ContentStatus;
  groupIds: string[];
  groups: GroupSummary[];
  photoUrls: string[];
  activityId: string | null;
  activity: PublicActivity | null;
  /** When true, text (possibly empty) and photoUrls repeat those of activity */
  isSharedActivity: boolean;
  location: PublicLocation | null;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
};
export type PagePostResponse = {
  items: PostResponse[];
  nextCursor: string | null;
};
export type PostCreate = {
  id: string;
  text: string;
  groupIds: string[];
  photoUrls?: string[];
  activityId?: string | null;
};
export type LikeResponse = {
  likeCount: number;
  isLiked: boolean;
};
export type ReportCreate = {
  reason: string;
};
export type CommentResponse = {
  id: string;
  authorId: string;
  author: PublicUser;
  text: string;
  createdAt: string;
  isOwn: boolean;
  isReportedByViewer: boolean;
  status: ContentStatus;
  postId: string;
};
export type PageCommentResponse = {
  items: CommentResponse[];
  nextCursor: string | null;
};
export type CommentCreate = {
  id: string;
  postId: string;
  text: string;
};
export type PublicBadge = {
  code: string;
  title: string;
  rule: string;
};
export type PublicProfile = {
  id: string;
  displayName: string;
  /** Null when isDeleted */
  skillLevel: SkillLevel | null;
  isDeleted: boolean;
  badges: PublicBadge[];
  regionCode: string | null;
  regionName: string | null;
  postCount: number;
  followerCount: number;
  followingCount: number;
  isOwn: boolean;
  isFollowed: boolean;
  isBlocked: boolean;
  /** Null except for that user and moderators */
  isSuspended: boolean | null;
};
export type PagePublicUser = {
  items: PublicUser[];
  nextCursor: string | null;
};
export type NearbyActivity = {
  id: string;
  type: ActivityType;
  crop: string | null;
  variety: string | null;
  date: string;
  quantity: number | null;
  unit: QuantityUnit | null;
  note: string;
  photoUrls: string[];
  postId: string;
  author: PublicUser;
  isOwn: boolean;
  lat: number;
  lng: number;
  distanceKm: number;
};
export type PageNearbyActivity = {
  items: NearbyActivity[];
  nextCursor: string | null;
};
export type PlaceKind = "farm" | "market" | "garden";
export type NearbyPlace = {
  id: string;
  kind: PlaceKind;
  name: string;
  lat: number;
  lng: number;
  openingNote: string | null;
  /** Null except for the author, because a place can be that user's home */
  addedBy: string | null;
  isOwn: boolean;
  distanceKm: number;
  isReportedByViewer: boolean;
};
export type PageNearbyPlace = {
  items: NearbyPlace[];
  nextCursor: string | null;
};
export type PlaceResponse = {
  id: string;
  kind: PlaceKind;
  name: string;
  lat: number;
  lng: number;
  openingNote: string | null;
  /** Null except for the author, because a place can be that user's home */
  addedBy: string | null;
  isOwn: boolean;
};
export type PlaceCreate = {
  lat: number;
  lng: number;
  id: string;
  kind: PlaceKind;
  name: string;
  openingNote?: string | null;
};
export type PlaceUpdate = {
  kind?: PlaceKind;
  name?: string;
  lat?: number;
  lng?: number;
  openingNote?: string | null;
};
export type BadgeMetric =
  | "activity_count"
  | "sowing_count"
  | "harvest_count"
  | "watering_count"
  | "maintenance_count"
  | "compost_count"
  | "cost_count"
  | "photo_count"
  | "shared_count"
  | "crop_count"
  | "harvest_kg"
  | "labor_hours";
export type BadgeResponse = {
  code: string;
  title: string;
  id: string;
  rule: string;
  metric: BadgeMetric;
  target: number;
  /** From 0 to target */
  progress: number;
  /** Null while the badge is locked */
  earnedAt: string | null;
};
export type PageBadgeResponse = {
  items: BadgeResponse[];
  nextCursor: string | null;
};
export type ChallengeMetric =
  "activities_count" | "water_saved_L" | "harvest_kg" | "co2_saved_kg";
export type ChallengeProgress = {
  userId: string;
  challengeId: string;
  /** At least 0, in the unit of the metric */
  value: number;
  completed: boolean;
};
export type ChallengeResponse = {
  id: string;
  /** In the language of the user's profile, without quantities */
  title: string;
  metric: ChallengeMetric;
  target: number;
  skillLevel: SkillLevel | null;
  /** When set, only these crops count */
  cropTypes: string[] | null;
  start: string;
  end: string;
  /** Days after today; 0 on the last day and after it */
  daysLeft: number;
  hasEnded: boolean;
  participantCount: number;
  isJoined: boolean;
  /** Null unless isJoined */
  progress: ChallengeProgress | null;
};
export type PageChallengeResponse = {
  items: ChallengeResponse[];
  nextCursor: string | null;
};
export type FeaturedChallenge = {
  challenge: ChallengeResponse | null;
};
export type LeaderboardRow = {
  boardKey: string;
  userId: string;
  displayName: string;
  skillLevel: SkillLevel;
  score: number;
  rank: number;
};
export type LeaderboardResponse = {
  isOptedOut: boolean;
  /** Null when the default needs a missing region */
  boardKey: string | null;
  items: LeaderboardRow[];
  nextCursor: string | null;
  /** Null without points, or if isOptedOut */
  ownEntry: LeaderboardRow | null;
  /** Null until the month's first nightly run */
  updatedAt: string | null;
};
export type Board = {
  kind: "region" | "crop";
  /** A region code or a crop id */
  key: string;
  /** In the language of the user's profile */
  name: string;
};
export type LeaderboardOptions = {
  /** The user's region, main crops, then other boards */
  boards: Board[];
  /** Like 2026-07, from the current month backwards */
  months: string[];
};
export type LeaderboardPreferences = {
  isOptedOut: boolean;
};
export type ReportResponse = {
  id: string;
  reason: string;
  createdAt: string;
};
export type ModeratedPost = {
  id: string;
  authorId: string;
  author: PublicUser;
  text: string;
  createdAt: string;
  isOwn: boolean;
  isReportedByViewer: boolean;
  status: ContentStatus;
  groupIds: string[];
  groups: GroupSummary[];
  photoUrls: string[];
  activityId: string | null;
  activity: PublicActivity | null;
  /** When true, text (possibly empty) and photoUrls repeat those of activity */
  isSharedActivity: boolean;
  location: PublicLocation | null;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
  reports: ReportResponse[];
  isAuthorSuspended: boolean;
};
export type PageModeratedPost = {
  items: ModeratedPost[];
  nextCursor: string | null;
};
export type ModerationCounts = {
  reportedPostCount: number;
  reportedCommentCount: number;
  reportedPlaceCount: number;
};
export type ModeratedComment = {
  id: string;
  authorId: string;
  author: PublicUser;
  text: string;
  createdAt: string;
  isOwn: boolean;
  isReportedByViewer: boolean;
  status: ContentStatus;
  postId: string;
  reports: ReportResponse[];
  isAuthorSuspended: boolean;
  postText: string;
};
export type PageModeratedComment = {
  items: ModeratedComment[];
  nextCursor: string | null;
};
export type ModerationAction = "hide" | "restore" | "reopen";
export type ModerationRequest = {
  action: ModerationAction;
  /** The status that the moderator saw. If a decision has changed it, 409 */
  expectedStatus?: ContentStatus | null;
};
export type ModeratedPlace = {
  id: string;
  kind: PlaceKind;
  name: string;
  lat: number;
  lng: number;
  openingNote: string | null;
  reports: ReportResponse[];
  isAuthorSuspended: boolean;
  author: PublicUser;
  status: ContentStatus;
  createdAt: string;
};
export type PageModeratedPlace = {
  items: ModeratedPlace[];
  nextCursor: string | null;
};
export type ReadyEvent = {
  kind: "ready";
};
export type RecordsChangedEvent = {
  kind: "records_changed";
  revision: number;
};
export type NotificationEvent = {
  kind: "notification";
  id: string;
};
export type PostCreatedEvent = {
  kind: "post_created";
  postId: string;
  authorId: string;
  groupIds: string[];
};
export type PostChangedEvent = {
  kind:
    | "post_updated"
    | "post_removed"
    | "post_hidden"
    | "post_restored"
    | "likes_changed";
  postId: string;
};
export type CommentChangedEvent = {
  kind: "comment_added" | "comment_removed";
  postId: string;
  commentId: string;
};
export type LiveEvent =
  | ReadyEvent
  | RecordsChangedEvent
  | NotificationEvent
  | PostCreatedEvent
  | PostChangedEvent
  | CommentChangedEvent;
