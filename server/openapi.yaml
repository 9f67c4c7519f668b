openapi: 3.0.3
info:
  title: Rallybook API
  version: 1.0.0
paths:
  /achievements:
    get:
      operationId: getAchievements
      description: Every achievement, with the caller's progress.
      tags:
      - achievements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AchievementList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /auth/request:
    post:
      operationId: requestCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestCode'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCode'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /blocks:
    get:
      operationId: listBlockedPlayers
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPersonList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: blockPlayer
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayerId'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /blocks/{id}:
    delete:
      operationId: unblockPlayer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /challenges:
    get:
      operationId: listChallenges
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isOpen
        schema:
          type: boolean
          default: true
        description: False lists the ended challenges.
      tags:
      - challenges
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChallengeList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: sendChallenge
      tags:
      - challenges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendChallenge'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /challenges/{id}:
    get:
      operationId: getChallenge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - challenges
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /challenges/{id}/accept:
    post:
      operationId: acceptChallenge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - challenges
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /challenges/{id}/decline:
    post:
      operationId: declineChallenge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - challenges
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /challenges/{id}/reschedule:
    post:
      operationId: rescheduleChallenge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - challenges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleChallenge'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /challenges/{id}/withdraw:
    post:
      operationId: withdrawChallenge
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - challenges
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Challenge'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs:
    get:
      operationId: listClubs
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClubList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: createClub
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateClub'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}:
    get:
      operationId: getClub
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    patch:
      operationId: updateClub
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateClub'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: deleteClub
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}/invite-code:
    post:
      operationId: replaceInviteCode
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}/leave:
    post:
      operationId: leaveClub
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}/live-matches:
    get:
      operationId: listLiveMatches
      description: The club's matches in progress that the caller neither scores nor
        plays in.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMatchList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}/logo:
    put:
      operationId: setClubLogo
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: deleteClubLogo
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}/matches:
    get:
      operationId: listClubMatches
      description: The results and live matches of the club and its events, newest
        first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMatchList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}/members:
    get:
      operationId: listClubMembers
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: search
        schema:
          type: string
          maxLength: 60
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedClubMemberList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/{id}/members/{user_id}:
    patch:
      operationId: changeMemberRole
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeRole'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubMember'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /clubs/join:
    post:
      operationId: joinClub
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinClub'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /fixtures:
    get:
      operationId: listFixtures
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
        description: Omit for the caller's own fixtures.
      tags:
      - fixtures
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRecurringFixtureList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: createFixture
      tags:
      - fixtures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateFixture'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecurringFixture'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /fixtures/{id}:
    get:
      operationId: getFixture
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fixtures
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecurringFixture'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    put:
      operationId: updateFixture
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fixtures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateFixture'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /fixtures/{id}/end:
    post:
      operationId: endFixture
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fixtures
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /fixtures/{id}/pause:
    post:
      operationId: pauseFixture
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fixtures
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /fixtures/{id}/results:
    get:
      operationId: listFixtureResults
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fixtures
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMatchList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /fixtures/{id}/resume:
    post:
      operationId: resumeFixture
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fixtures
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /fixtures/{id}/skip:
    post:
      operationId: skipFixture
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - fixtures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SkipFixture'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /forecast:
    get:
      operationId: getForecast
      description: Each side's win probability, and its rating change if it wins.
        Members only.
      parameters:
      - in: query
        name: sideA
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 15
          minItems: 1
        required: true
      - in: query
        name: sideB
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 15
          minItems: 1
        required: true
      - in: query
        name: sport
        schema:
          enum:
          - tennis
          - padel
          - pickleball
          - badminton
          - tableTennis
          - squash
          - racquetball
          - basketball
          - volleyball
          type: string
          minLength: 1
        required: true
      tags:
      - forecast
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Forecast'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /friend-codes/{code}:
    get:
      operationId: getFriendCodeOwner
      description: Whose code this is, so that the user can decide before adding them.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - friend-codes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /friend-requests:
    get:
      operationId: listFriendRequests
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - friend-requests
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFriendRequestList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: sendFriendRequest
      tags:
      - friend-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayerId'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /friend-requests/{id}:
    delete:
      operationId: deleteFriendRequest
      description: Decline the request from, or withdraw the request to, the player
        with this id.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - friend-requests
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /friend-requests/{id}/accept:
    post:
      operationId: acceptFriendRequest
      description: Accept the request from the player with this id.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - friend-requests
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /friends:
    get:
      operationId: listFriends
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - friends
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRatedPersonList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /friends/{id}:
    delete:
      operationId: removeFriend
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - friends
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /friends/add:
    post:
      operationId: addFriend
      tags:
      - friends
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddFriend'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /invites/{code}:
    get:
      operationId: getInvite
      description: What an invite code leads to, so that the user can decide before
        joining.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders:
    get:
      operationId: listLadders
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLadderList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: createLadder
      tags:
      - ladders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateLadder'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ladder'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders/{id}:
    get:
      operationId: getLadder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LadderDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    patch:
      operationId: updateLadder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateLadder'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ladder'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders/{id}/challenges:
    get:
      operationId: listLadderChallenges
      description: The open challenges, soonest first and without their messages,
        so that a club mate can score one.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLadderChallengeList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders/{id}/entries:
    get:
      operationId: listLadderEntries
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLadderEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: addLadderPlayers
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddLadderPlayers'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders/{id}/entries/{user_id}:
    put:
      operationId: moveLadderPlayer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveLadderPlayer'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: removeLadderPlayer
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders/{id}/join:
    post:
      operationId: joinLadder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ladder'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders/{id}/leave:
    post:
      operationId: leaveLadder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /ladders/{id}/moves:
    get:
      operationId: listLadderMoves
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ladders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLadderMoveList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /leaderboard:
    get:
      operationId: getLeaderboard
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          pattern: ^[0-9]{1,6}$
          minLength: 1
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
        description: Omit it to rank the caller's friends.
      - in: query
        name: period
        schema:
          enum:
          - allTime
          - last30Days
          - season
          type: string
          minLength: 1
        description: Any but allTime needs the paid plan.
      - in: query
        name: sort
        schema:
          enum:
          - rating
          - winRate
          - matchesPlayed
          type: string
          minLength: 1
        description: Any but rating needs it too.
      - in: query
        name: sport
        schema:
          enum:
          - tennis
          - padel
          - pickleball
          - badminton
          - tableTennis
          - squash
          - racquetball
          - basketball
          - volleyball
          type: string
          minLength: 1
        required: true
      tags:
      - leaderboard
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leaderboard'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches:
    get:
      operationId: listMatches
      description: The caller's finished matches, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: guestName
        schema:
          type: string
          maxLength: 30
          minLength: 1
        description: An opposing guest.
      - in: query
        name: isHidden
        schema:
          type: boolean
        description: True lists only the hidden matches.
      - in: query
        name: opponentId
        schema:
          type: string
          format: uuid
      - in: query
        name: playedBefore
        schema:
          type: string
          format: date-time
        description: Exclusive.
      - in: query
        name: playedFrom
        schema:
          type: string
          format: date-time
        description: Inclusive.
      - in: query
        name: sport
        schema:
          enum:
          - tennis
          - padel
          - pickleball
          - badminton
          - tableTennis
          - squash
          - racquetball
          - basketball
          - volleyball
          type: string
          minLength: 1
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMatchList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}:
    get:
      operationId: getMatch
      description: The match with its whole event log.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: deleteMatch
      description: Delete an unconfirmed match, even one that has not synced yet.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}/confirm:
    post:
      operationId: confirmMatch
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmMatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}/correct:
    post:
      operationId: correctResult
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectResult'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}/dispute:
    post:
      operationId: disputeMatch
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeMatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}/organiser-review:
    get:
      operationId: getOrganiserReview
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganiserReview'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}/settle:
    post:
      operationId: settleResult
      description: Confirm or enter the result of a ladder or tournament match, which
        then counts at once.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettleResult'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}/visibility:
    put:
      operationId: setMatchVisibility
      description: Hide a match from the caller's history, or show it again. A hidden
        match still counts.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchVisibility'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/{id}/void:
    post:
      operationId: voidResult
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmMatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/open:
    get:
      operationId: listOpenMatches
      description: The matches in progress and the unconfirmed results that the caller
        scores or plays in.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMatchList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/opponents:
    get:
      operationId: listOpponents
      description: The players and guests whom the caller has faced, by name.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpponentList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/results:
    get:
      operationId: listContextResults
      description: The results of a context. A fixture or a challenge has at most
        one, which its second scorer is shown.
      parameters:
      - in: query
        name: contextId
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - matches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMatchList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /matches/sync:
    post:
      operationId: syncMatch
      description: Create or update one match with a batch of its events. Idempotent.
      tags:
      - matches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateMe'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: deleteMe
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /me/friend-code:
    get:
      operationId: getFriendCode
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendCode'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: replaceFriendCode
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendCode'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /me/matches.csv:
    get:
      operationId: exportMatches
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /me/photo:
    put:
      operationId: setPhoto
      tags:
      - me
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: removePhoto
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /membership:
    get:
      operationId: getMembership
      tags:
      - membership
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipStatus'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /membership/receipt:
    post:
      operationId: redeemReceipt
      tags:
      - membership
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Receipt'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipStatus'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /notifications/device:
    put:
      operationId: registerPushDevice
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushDevice'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /notifications/preferences:
    get:
      operationId: getNotificationPreferences
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: setCategoryMuted
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MuteCategory'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkRead'
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /people:
    get:
      operationId: listPeople
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - people
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRatedPersonList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /players/{id}:
    get:
      operationId: getPlayerProfile
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /players/{id}/rating-history:
    get:
      operationId: getRatingHistory
      description: Members only.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: sport
        schema:
          enum:
          - tennis
          - padel
          - pickleball
          - badminton
          - tableTennis
          - squash
          - racquetball
          - basketball
          - volleyball
          type: string
          minLength: 1
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RatingHistory'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /players/{id}/relationship:
    get:
      operationId: getRelationship
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Relationship'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /players/{id}/standings:
    get:
      operationId: getPlayerStandings
      description: The player's rank in one of the caller's clubs, for each rated
        sport. Empty unless they belong to it.
      parameters:
      - in: query
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - players
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerStandingList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /reports:
    post:
      operationId: createReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReport'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /rivals:
    get:
      operationId: listRivals
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - rivals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRivalList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: addRival
      tags:
      - rivals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayerId'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /rivals/{id}:
    get:
      operationId: getHeadToHead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rivals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadToHead'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: removeRival
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rivals
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /streak:
    get:
      operationId: getStreak
      tags:
      - streak
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Streak'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /streak/freeze-setting:
    put:
      operationId: setFreezeSetting
      description: Choose whether a freeze covers a missed week. Weeks that have already
        ended are not affected.
      tags:
      - streak
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FreezeSetting'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Streak'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments:
    get:
      operationId: listTournaments
      description: 'A club''s tournaments: running, open, draft, then complete, each
        with the latest start first.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTournamentSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    post:
      operationId: createTournament
      description: Create a draft, which only organisers see.
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTournament'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}:
    get:
      operationId: getTournament
      description: 'The whole draw: setup, entrants, fixtures with their scores, and
        standings.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draw'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    put:
      operationId: updateTournament
      description: Replace the setup, until the draw is published.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TournamentSetup'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: deleteTournament
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/bracket:
    post:
      operationId: publishDraw
      description: Draw and schedule the fixtures, and start the tournament. Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublishDraw'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bracket'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/bracket/preview:
    get:
      operationId: previewDraw
      description: The draw and schedule that publishing would store now.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrawPreview'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/entrants:
    post:
      operationId: addEntrants
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddEntrants'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/entrants/{entrant_id}:
    delete:
      operationId: removeEntrant
      description: Remove an entrant before the draw.
      parameters:
      - in: path
        name: entrant_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/entrants/{entrant_id}/withdraw:
    post:
      operationId: withdrawEntrant
      description: Turn an entrant's remaining fixtures into walkovers.
      parameters:
      - in: path
        name: entrant_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/fixtures/{fixture_id}/slot:
    put:
      operationId: moveTournamentFixture
      parameters:
      - in: path
        name: fixture_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FixtureSlot'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/fixtures/{fixture_id}/walkover:
    put:
      operationId: setWalkover
      parameters:
      - in: path
        name: fixture_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Walkover'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/open:
    post:
      operationId: openTournamentEntries
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/public-link:
    put:
      operationId: enableTournamentLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
    delete:
      operationId: revokeTournamentLink
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/{id}/seeding:
    put:
      operationId: reorderEntrants
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tournaments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Seeding'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /tournaments/running:
    get:
      operationId: listRunningTournaments
      description: The running tournaments that the caller plays in or organises.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - tournaments
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTournamentSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /watch-pairings:
    post:
      operationId: startWatchPairing
      tags:
      - watch-pairings
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingOffer'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /watch-pairings/approve:
    post:
      operationId: approveWatchPairing
      tags:
      - watch-pairings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairWatch'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Watch'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /watch-pairings/poll:
    post:
      operationId: pollWatchPairing
      tags:
      - watch-pairings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PollPairing'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingStatus'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /watches:
    get:
      operationId: listWatches
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - watches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWatchList'
          description: ''
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
  /watches/{id}:
    delete:
      operationId: unpairWatch
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - watches
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/ErrorReply'
        5XX:
          $ref: '#/components/responses/ErrorReply'
components:
  schemas:
    Achievement:
      type: object
      properties:
        rule:
          $ref: '#/components/schemas/AchievementRule'
        progress:
          type: integer
          description: From 0 to the rule's target.
        unlock:
          allOf:
          - $ref: '#/components/schemas/AchievementUnlock'
          nullable: true
          description: Null while locked.
      required:
      - progress
      - rule
      - unlock
    AchievementList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Achievement'
      required:
      - results
    AchievementRule:
      type: object
      properties:
        code:
          type: string
        title:
          type: string
        description:
          type: string
        target:
          type: integer
      required:
      - code
      - description
      - target
      - title
    AchievementUnlock:
      type: object
      properties:
        unlockedAt:
          type: string
          format: date-time
        matchId:
          type: string
          format: uuid
          nullable: true
      required:
      - matchId
      - unlockedAt
    AddEntrants:
      type: object
      properties:
        entrants:
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/PlayerRef'
          maxItems: 64
          minItems: 1
      required:
      - entrants
    AddFriend:
      type: object
      properties:
        friendCode:
          type: string
          description: Case, spaces and dashes are ignored.
          maxLength: 32
      required:
      - friendCode
    AddLadderPlayers:
      type: object
      properties:
        userIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - userIds
    Bracket:
      type: object
      description: The fixtures with their sides spelled out. A side is null for a
        bye or while its feeder is undecided.
      properties:
        fixtures:
          type: array
          items:
            $ref: '#/components/schemas/BracketFixture'
      required:
      - fixtures
    BracketFixture:
      type: object
      properties:
        id:
          type: string
          format: uuid
        round:
          type: integer
        sideA:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
          nullable: true
        sideB:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
          nullable: true
        isBye:
          type: boolean
        scheduledAt:
          type: string
          format: date-time
          nullable: true
        court:
          type: integer
          nullable: true
      required:
      - court
      - id
      - isBye
      - round
      - scheduledAt
      - sideA
      - sideB
    Cadence:
      enum:
      - weekly
      - fortnightly
      type: string
    Challenge:
      type: object
      description: What a club mate may see of a challenge on a ladder.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ChallengeStatus'
        sender:
          $ref: '#/components/schemas/Person'
        recipient:
          $ref: '#/components/schemas/Person'
        sport:
          $ref: '#/components/schemas/Sport'
        ladder:
          allOf:
          - $ref: '#/components/schemas/LadderRules'
          nullable: true
        options:
          allOf:
          - $ref: '#/components/schemas/ScoringOptions'
          nullable: true
          description: Applies outside a ladder. Null for the default.
        proposedAt:
          type: string
          format: date-time
        matchId:
          type: string
          format: uuid
          nullable: true
          description: The submitted result.
        message:
          type: string
        expiresAt:
          type: string
          format: date-time
          description: Applies while it is open and has no result.
      required:
      - expiresAt
      - id
      - ladder
      - matchId
      - message
      - proposedAt
      - recipient
      - sender
      - sport
      - status
    ChallengeRestriction:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        openChallengeId:
          type: string
          format: uuid
          nullable: true
        availableAt:
          type: string
          format: date-time
          description: When the cooldown ends.
      required:
      - availableAt
      - openChallengeId
      - userId
    ChallengeStatus:
      enum:
      - pending
      - accepted
      - played
      - declined
      - withdrawn
      - expired
      - cancelled
      type: string
    ChangeRole:
      type: object
      properties:
        role:
          allOf:
          - $ref: '#/components/schemas/ClubRole'
          description: The owner role hands the club over.
      required:
      - role
    Club:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ClubKind'
        name:
          type: string
        sports:
          type: array
          items:
            $ref: '#/components/schemas/Sport'
          maxItems: 9
        logoUrl:
          type: string
          format: uri
          nullable: true
        memberCount:
          type: integer
        inviteCode:
          type: string
        role:
          $ref: '#/components/schemas/ClubRole'
        seasonStart:
          type: string
          format: date
          nullable: true
          description: Recurs each year. Null stands for 1 January.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - inviteCode
      - kind
      - logoUrl
      - memberCount
      - name
      - role
      - seasonStart
      - sports
    ClubKind:
      enum:
      - club
      - group
      type: string
    ClubMember:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/Person'
        role:
          $ref: '#/components/schemas/ClubRole'
        joinedAt:
          type: string
          format: date-time
      required:
      - joinedAt
      - role
      - user
    ClubRole:
      enum:
      - owner
      - organiser
      - member
      type: string
    ConfirmMatchRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 0
      required:
      - revision
    ContextType:
      enum:
      - none
      - club
      - group
      - ladder
      - tournament
      - fixture
      - challenge
      type: string
    CorrectResult:
      type: object
      properties:
        revision:
          type: integer
          minimum: 0
        result:
          $ref: '#/components/schemas/OrganiserResult'
      required:
      - result
      - revision
    CreateClub:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. A retry with the same id creates nothing.
        kind:
          $ref: '#/components/schemas/ClubKind'
        name:
          type: string
          maxLength: 60
          minLength: 2
        sports:
          type: array
          items:
            $ref: '#/components/schemas/Sport'
          maxItems: 9
          minItems: 1
      required:
      - kind
      - name
      - sports
    CreateFixture:
      type: object
      description: Adds two sides of the format's size, in which no registered player
        appears twice.
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        sideA:
          type: array
          items:
            $ref: '#/components/schemas/PlayerRef'
        sideB:
          type: array
          items:
            $ref: '#/components/schemas/PlayerRef'
        rated:
          type: boolean
        cadence:
          $ref: '#/components/schemas/Cadence'
        nextAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
          description: Chosen by the client. A retry with the same id creates nothing.
        groupId:
          type: string
          format: uuid
          nullable: true
        timeZone:
          type: string
          description: Defaults to the caller's.
      required:
      - cadence
      - format
      - nextAt
      - options
      - sideA
      - sideB
      - sport
    CreateLadder:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
          minLength: 2
        options:
          $ref: '#/components/schemas/ScoringOptions'
        challengeRange:
          type: integer
          maximum: 10
          minimum: 1
        hasForfeits:
          type: boolean
        id:
          type: string
          format: uuid
          description: Chosen by the client. A retry with the same id creates nothing.
        groupId:
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
      required:
      - groupId
      - name
      - options
      - sport
    CreateReport:
      type: object
      description: Names exactly one of a player and a club.
      properties:
        userId:
          type: string
          format: uuid
        clubId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        details:
          type: string
          maxLength: 500
      required:
      - reason
    CreateTournament:
      type: object
      description: Leave `entrants` out to add them later, or to let members enter
        themselves.
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        name:
          type: string
          maxLength: 60
          minLength: 2
        type:
          $ref: '#/components/schemas/TournamentType'
        startsAt:
          type: string
          format: date-time
        endsOn:
          type: string
          format: date
          nullable: true
          description: The last day of play.
        timeZone:
          type: string
          description: The caller's by default.
        dailyStartTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$
          description: 09:00 by default.
        dailyEndTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$
          description: 21:00 by default.
        courtCount:
          type: integer
          maximum: 32
          minimum: 1
          default: 2
        slotMinutes:
          type: integer
          maximum: 240
          minimum: 10
          default: 60
        id:
          type: string
          format: uuid
          description: Chosen by the client. A retry with the same id creates nothing.
        groupId:
          type: string
          format: uuid
        entrants:
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/PlayerRef'
          maxItems: 64
          minItems: 4
      required:
      - format
      - groupId
      - name
      - options
      - sport
      - startsAt
      - type
    DeuceRule:
      enum:
      - advantage
      - goldenPoint
      - starPoint
      type: string
    DeviceKind:
      enum:
      - phone
      - watch
      type: string
    DisputeMatchRequest:
      type: object
      properties:
        revision:
          type: integer
          minimum: 0
        reason:
          type: string
          maxLength: 140
      required:
      - revision
    Draw:
      type: object
      description: '`entrants` are in seed order. `fixtures` are by round and position,
        and empty until the draw is published.'
      properties:
        tournament:
          $ref: '#/components/schemas/Tournament'
        entrants:
          type: array
          items:
            $ref: '#/components/schemas/Entrant'
        fixtures:
          type: array
          items:
            $ref: '#/components/schemas/TournamentFixture'
        standings:
          type: array
          items:
            $ref: '#/components/schemas/Standing'
      required:
      - entrants
      - fixtures
      - standings
      - tournament
    DrawPreview:
      type: object
      properties:
        draw:
          allOf:
          - $ref: '#/components/schemas/Draw'
          description: Holds the first 128 fixtures.
        matchCount:
          type: integer
          description: Of the whole draw, without byes.
        endsAt:
          type: string
          format: date-time
        fitsDates:
          type: boolean
      required:
      - draw
      - endsAt
      - fitsDates
      - matchCount
    EndReason:
      enum:
      - completed
      - abandoned
      - retired
      - walkover
      - timeUp
      type: string
    Entrant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        seed:
          type: integer
        players:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
        rating:
          type: integer
          nullable: true
          description: Null for a guest, and after the draw.
        isWithdrawn:
          type: boolean
      required:
      - id
      - isWithdrawn
      - players
      - rating
      - seed
    FinalSetRule:
      enum:
      - standard
      - advantage
      - tiebreakTo10
      - matchTiebreak
      type: string
    FixtureSlot:
      type: object
      properties:
        scheduledAt:
          type: string
          format: date-time
        court:
          type: integer
          maximum: 32
          minimum: 1
        swapFixtureId:
          type: string
          format: uuid
          description: The fixture in that slot, which then takes this one's.
      required:
      - court
      - scheduledAt
    Forecast:
      type: object
      properties:
        sideA:
          $ref: '#/components/schemas/SideForecast'
        sideB:
          $ref: '#/components/schemas/SideForecast'
      required:
      - sideA
      - sideB
    FreezeSetting:
      type: object
      properties:
        isFreezeEnabled:
          type: boolean
      required:
      - isFreezeEnabled
    FriendCode:
      type: object
      properties:
        code:
          type: string
      required:
      - code
    FriendRequest:
      type: object
      properties:
        user:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
          description: The other player.
        isIncoming:
          type: boolean
          readOnly: true
      required:
      - isIncoming
      - user
    HeadToHead:
      type: object
      properties:
        opponent:
          $ref: '#/components/schemas/Person'
        isRival:
          type: boolean
        overall:
          $ref: '#/components/schemas/RivalRecord'
        sports:
          type: array
          items:
            $ref: '#/components/schemas/RivalSportRecord'
        recentMatches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
          readOnly: true
      required:
      - isRival
      - opponent
      - overall
      - recentMatches
      - sports
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ClubKind'
        name:
          type: string
        sports:
          type: array
          items:
            $ref: '#/components/schemas/Sport'
          maxItems: 9
        logoUrl:
          type: string
          format: uri
          nullable: true
        memberCount:
          type: integer
        hasJoined:
          type: boolean
      required:
      - hasJoined
      - id
      - kind
      - logoUrl
      - memberCount
      - name
      - sports
    JoinClub:
      type: object
      properties:
        inviteCode:
          type: string
          description: Case, spaces and dashes are ignored.
          maxLength: 32
      required:
      - inviteCode
    Ladder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        options:
          $ref: '#/components/schemas/ScoringOptions'
        hasForfeits:
          type: boolean
        groupId:
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        challengeRange:
          type: integer
        isClosed:
          type: boolean
        playerCount:
          type: integer
        leaderName:
          type: string
          nullable: true
        ownPosition:
          type: integer
          nullable: true
        canManage:
          type: boolean
      required:
      - canManage
      - challengeRange
      - groupId
      - hasForfeits
      - id
      - isClosed
      - leaderName
      - name
      - options
      - ownPosition
      - playerCount
      - sport
    LadderChallenge:
      type: object
      description: What a club mate may see of a challenge on a ladder.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ChallengeStatus'
        sender:
          $ref: '#/components/schemas/Person'
        recipient:
          $ref: '#/components/schemas/Person'
        sport:
          $ref: '#/components/schemas/Sport'
        ladder:
          allOf:
          - $ref: '#/components/schemas/LadderRules'
          nullable: true
        options:
          allOf:
          - $ref: '#/components/schemas/ScoringOptions'
          nullable: true
          description: Applies outside a ladder. Null for the default.
        proposedAt:
          type: string
          format: date-time
        matchId:
          type: string
          format: uuid
          nullable: true
          description: The submitted result.
      required:
      - id
      - ladder
      - matchId
      - proposedAt
      - recipient
      - sender
      - sport
      - status
    LadderDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        options:
          $ref: '#/components/schemas/ScoringOptions'
        hasForfeits:
          type: boolean
        groupId:
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        challengeRange:
          type: integer
        isClosed:
          type: boolean
        playerCount:
          type: integer
        leaderName:
          type: string
          nullable: true
        ownPosition:
          type: integer
          nullable: true
        canManage:
          type: boolean
        restrictions:
          type: array
          items:
            $ref: '#/components/schemas/ChallengeRestriction'
          readOnly: true
          description: The players whom the caller may not challenge yet.
      required:
      - canManage
      - challengeRange
      - groupId
      - hasForfeits
      - id
      - isClosed
      - leaderName
      - name
      - options
      - ownPosition
      - playerCount
      - restrictions
      - sport
    LadderEntry:
      type: object
      properties:
        position:
          type: integer
        player:
          $ref: '#/components/schemas/Person'
        form:
          type: array
          items:
            $ref: '#/components/schemas/Outcome'
          description: Newest first.
        recentChange:
          type: integer
          description: Positions gained in a recent move.
      required:
      - form
      - player
      - position
      - recentChange
    LadderMove:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/LadderMoveReason'
        player:
          $ref: '#/components/schemas/Person'
        opponentName:
          type: string
          nullable: true
        matchId:
          type: string
          format: uuid
          nullable: true
        fromPosition:
          type: integer
        toPosition:
          type: integer
        movedAt:
          type: string
          format: date-time
      required:
      - fromPosition
      - id
      - matchId
      - movedAt
      - opponentName
      - player
      - reason
      - toPosition
    LadderMoveReason:
      enum:
      - win
      - forfeit
      - reorder
      type: string
    LadderRules:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        options:
          $ref: '#/components/schemas/ScoringOptions'
        hasForfeits:
          type: boolean
      required:
      - hasForfeits
      - id
      - name
      - options
    Leaderboard:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardRow'
        ownRow:
          allOf:
          - $ref: '#/components/schemas/LeaderboardRow'
          description: The caller's row, on every page.
        rankedCount:
          type: integer
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - ownRow
      - rankedCount
      - results
    LeaderboardRow:
      type: object
      properties:
        rank:
          type: integer
          nullable: true
          description: Null without a rated match in the period.
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          format: uri
          nullable: true
        rating:
          type: integer
          nullable: true
        tier:
          allOf:
          - $ref: '#/components/schemas/Tier'
          nullable: true
        isProvisional:
          type: boolean
        matchesPlayed:
          type: integer
        wins:
          type: integer
        losses:
          type: integer
      required:
      - displayName
      - isProvisional
      - losses
      - matchesPlayed
      - photoUrl
      - rank
      - rating
      - tier
      - userId
      - wins
    MarkRead:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: Omit it to mark every notification.
          maxItems: 100
    Match:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        sideA:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
        sideB:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        isFriendly:
          type: boolean
        createdBy:
          type: string
          format: uuid
          nullable: true
        contextType:
          $ref: '#/components/schemas/ContextType'
        contextId:
          type: string
          format: uuid
          nullable: true
        clubId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/MatchStatus'
        revision:
          type: integer
        highestSeq:
          type: integer
        sets:
          type: array
          items:
            $ref: '#/components/schemas/SetScore'
        winner:
          allOf:
          - $ref: '#/components/schemas/Side'
          nullable: true
        endReason:
          allOf:
          - $ref: '#/components/schemas/EndReason'
          nullable: true
        rated:
          type: boolean
        ratingChanges:
          type: array
          items:
            $ref: '#/components/schemas/RatingChange'
        disputedBy:
          type: string
          format: uuid
          nullable: true
        disputeReason:
          type: string
        isHidden:
          type: boolean
          description: Hidden from the caller's history.
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        autoConfirmAt:
          type: string
          format: date-time
          nullable: true
        confirmedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        canScore:
          type: boolean
        canConfirm:
          type: boolean
        canDispute:
          type: boolean
        canEdit:
          type: boolean
        canReopen:
          type: boolean
        canDelete:
          type: boolean
      required:
      - autoConfirmAt
      - canConfirm
      - canDelete
      - canDispute
      - canEdit
      - canReopen
      - canScore
      - clubId
      - confirmedAt
      - contextId
      - contextType
      - createdBy
      - disputeReason
      - disputedBy
      - endReason
      - endedAt
      - format
      - highestSeq
      - id
      - isFriendly
      - isHidden
      - options
      - rated
      - ratingChanges
      - revision
      - sets
      - sideA
      - sideB
      - sport
      - startedAt
      - status
      - updatedAt
      - winner
    MatchDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        sideA:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
        sideB:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        isFriendly:
          type: boolean
        createdBy:
          type: string
          format: uuid
          nullable: true
        contextType:
          $ref: '#/components/schemas/ContextType'
        contextId:
          type: string
          format: uuid
          nullable: true
        clubId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: '#/components/schemas/MatchStatus'
        revision:
          type: integer
        highestSeq:
          type: integer
        sets:
          type: array
          items:
            $ref: '#/components/schemas/SetScore'
        winner:
          allOf:
          - $ref: '#/components/schemas/Side'
          nullable: true
        endReason:
          allOf:
          - $ref: '#/components/schemas/EndReason'
          nullable: true
        rated:
          type: boolean
        ratingChanges:
          type: array
          items:
            $ref: '#/components/schemas/RatingChange'
        disputedBy:
          type: string
          format: uuid
          nullable: true
        disputeReason:
          type: string
        isHidden:
          type: boolean
          description: Hidden from the caller's history.
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        autoConfirmAt:
          type: string
          format: date-time
          nullable: true
        confirmedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        canScore:
          type: boolean
        canConfirm:
          type: boolean
        canDispute:
          type: boolean
        canEdit:
          type: boolean
        canReopen:
          type: boolean
        canDelete:
          type: boolean
        events:
          type: array
          items:
            $ref: '#/components/schemas/ScoreEvent'
      required:
      - autoConfirmAt
      - canConfirm
      - canDelete
      - canDispute
      - canEdit
      - canReopen
      - canScore
      - clubId
      - confirmedAt
      - contextId
      - contextType
      - createdBy
      - disputeReason
      - disputedBy
      - endReason
      - endedAt
      - events
      - format
      - highestSeq
      - id
      - isFriendly
      - isHidden
      - options
      - rated
      - ratingChanges
      - revision
      - sets
      - sideA
      - sideB
      - sport
      - startedAt
      - status
      - updatedAt
      - winner
    MatchFormat:
      enum:
      - singles
      - doubles
      - team
      type: string
    MatchPlayer:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for a guest or a former player.
        displayName:
          type: string
        photoUrl:
          type: string
          format: uri
          nullable: true
        isGuest:
          type: boolean
      required:
      - displayName
      - isGuest
      - photoUrl
      - userId
    MatchStatus:
      enum:
      - draft
      - live
      - paused
      - awaitingConfirm
      - confirmed
      - disputed
      - abandoned
      type: string
    MatchVisibility:
      type: object
      properties:
        isHidden:
          type: boolean
      required:
      - isHidden
    Me:
      type: object
      description: What any user may see of another.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          format: uri
          nullable: true
        ratings:
          type: array
          items:
            $ref: '#/components/schemas/Rating'
        homeSports:
          type: array
          items:
            $ref: '#/components/schemas/Sport'
          maxItems: 9
        timeZone:
          type: string
        contactEmail:
          type: string
          nullable: true
          readOnly: true
        isMember:
          type: boolean
        memberUntil:
          type: string
          format: date-time
          nullable: true
      required:
      - contactEmail
      - displayName
      - homeSports
      - id
      - isMember
      - memberUntil
      - photoUrl
      - ratings
      - timeZone
    MembershipStatus:
      type: object
      properties:
        isMember:
          type: boolean
        memberUntil:
          type: string
          format: date-time
          nullable: true
        store:
          allOf:
          - $ref: '#/components/schemas/Store'
          nullable: true
        willRenew:
          type: boolean
        accountToken:
          type: string
          format: uuid
          description: Attach it to every store purchase.
      required:
      - accountToken
      - isMember
      - memberUntil
      - store
      - willRenew
    MoveLadderPlayer:
      type: object
      properties:
        position:
          type: integer
          minimum: 1
      required:
      - position
    MuteCategory:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/NotificationCategory'
        isMuted:
          type: boolean
      required:
      - category
      - isMuted
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          description: New kinds appear over time, so a client must show one that
            it lacks.
        title:
          type: string
        body:
          type: string
        subjectType:
          type: string
        subjectId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        isRead:
          type: boolean
      required:
      - body
      - createdAt
      - id
      - isRead
      - kind
      - subjectId
      - subjectType
      - title
    NotificationCategory:
      enum:
      - results
      - challenges
      - fixtures
      - tournaments
      - clubs
      type: string
    NotificationPreferences:
      type: object
      properties:
        mutedCategories:
          type: array
          items:
            type: string
      required:
      - mutedCategories
    Occurrence:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The contextId of a match that is played for this date.
        scheduledAt:
          type: string
          format: date-time
        matchId:
          type: string
          format: uuid
          nullable: true
          description: The submitted result.
      required:
      - id
      - matchId
      - scheduledAt
    OneOrTwo:
      enum:
      - 1
      - 2
      type: integer
    Opponent:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for a guest.
        displayName:
          type: string
        matchCount:
          type: integer
      required:
      - displayName
      - matchCount
      - userId
    OrganiserAction:
      enum:
      - settled
      - corrected
      - voided
      type: string
    OrganiserResult:
      type: object
      properties:
        sets:
          type: array
          items:
            $ref: '#/components/schemas/SetScore'
        endReason:
          $ref: '#/components/schemas/EndReason'
        winner:
          allOf:
          - $ref: '#/components/schemas/Side'
          nullable: true
      required:
      - sets
    OrganiserReview:
      type: object
      description: The last thing that an organiser did to a match, and what the caller
        may do to it as an organiser.
      properties:
        lastAction:
          allOf:
          - $ref: '#/components/schemas/OrganiserAction'
          nullable: true
        organiserName:
          type: string
          nullable: true
        actedAt:
          type: string
          format: date-time
          nullable: true
        availableActions:
          type: array
          items:
            $ref: '#/components/schemas/OrganiserAction'
      required:
      - actedAt
      - availableActions
      - lastAction
      - organiserName
    Outcome:
      enum:
      - win
      - loss
      type: string
    PaginatedChallengeList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Challenge'
        nextCursor:
          type: string
          nullable: true
    PaginatedClubList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Club'
        nextCursor:
          type: string
          nullable: true
    PaginatedClubMemberList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClubMember'
        nextCursor:
          type: string
          nullable: true
    PaginatedFriendRequestList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FriendRequest'
        nextCursor:
          type: string
          nullable: true
    PaginatedLadderChallengeList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LadderChallenge'
        nextCursor:
          type: string
          nullable: true
    PaginatedLadderEntryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LadderEntry'
        nextCursor:
          type: string
          nullable: true
    PaginatedLadderList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ladder'
        nextCursor:
          type: string
          nullable: true
    PaginatedLadderMoveList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LadderMove'
        nextCursor:
          type: string
          nullable: true
    PaginatedMatchList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        nextCursor:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    PaginatedOpponentList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Opponent'
        nextCursor:
          type: string
          nullable: true
    PaginatedPersonList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Person'
        nextCursor:
          type: string
          nullable: true
    PaginatedRatedPersonList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RatedPerson'
        nextCursor:
          type: string
          nullable: true
    PaginatedRecurringFixtureList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecurringFixture'
        nextCursor:
          type: string
          nullable: true
    PaginatedRivalList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Rival'
        nextCursor:
          type: string
          nullable: true
    PaginatedTournamentSummaryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TournamentSummary'
        nextCursor:
          type: string
          nullable: true
    PaginatedWatchList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Watch'
        nextCursor:
          type: string
          nullable: true
    PairWatch:
      type: object
      properties:
        code:
          type: string
          description: Case, spaces and dashes are ignored.
          maxLength: 32
      required:
      - code
    PairingOffer:
      type: object
      properties:
        code:
          type: string
        secret:
          type: string
      required:
      - code
      - secret
    PairingStatus:
      type: object
      properties:
        credentials:
          allOf:
          - $ref: '#/components/schemas/WatchCredentials'
          nullable: true
          description: Null until the user approves the code.
      required:
      - credentials
    Partnership:
      type: object
      properties:
        partner:
          $ref: '#/components/schemas/Person'
        wins:
          type: integer
        losses:
          type: integer
      required:
      - losses
      - partner
      - wins
    PeriodEndEvent:
      type: object
      properties:
        seq:
          type: integer
          maximum: 5000
          minimum: 1
        device:
          $ref: '#/components/schemas/DeviceKind'
        at:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/PeriodEndEventType'
      required:
      - at
      - device
      - seq
      - type
    PeriodEndEventType:
      enum:
      - periodEnd
      type: string
    PeriodsOptions:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/PeriodsOptionsKind'
        periodCount:
          type: integer
          maximum: 8
          minimum: 1
        targetPoints:
          type: integer
          maximum: 99
          minimum: 3
      required:
      - kind
      - periodCount
    PeriodsOptionsKind:
      enum:
      - periods
      type: string
    Person:
      type: object
      description: What any user may see of another.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          format: uri
          nullable: true
      required:
      - displayName
      - id
      - photoUrl
    PersonalBest:
      type: object
      properties:
        kind:
          type: string
        value:
          type: integer
        matchId:
          type: string
          format: uuid
          nullable: true
          description: Null on another player's profile.
      required:
      - kind
      - matchId
      - value
    PlayerId:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    PlayerIndex:
      enum:
      - 0
      - 1
      type: integer
    PlayerProfile:
      type: object
      properties:
        player:
          $ref: '#/components/schemas/Person'
        sports:
          type: array
          items:
            $ref: '#/components/schemas/SportProfile'
          description: Most played first.
        streakWeeks:
          type: integer
        achievements:
          type: array
          items:
            $ref: '#/components/schemas/AchievementRule'
          description: Unlocked, newest first.
      required:
      - achievements
      - player
      - sports
      - streakWeeks
    PlayerRef:
      type: object
      description: 'A registered player or a guest: exactly one of the two fields.'
      properties:
        userId:
          type: string
          format: uuid
        guestName:
          type: string
          maxLength: 30
    PlayerStanding:
      type: object
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        rank:
          type: integer
        playerCount:
          type: integer
      required:
      - playerCount
      - rank
      - sport
    PlayerStandingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlayerStanding'
      required:
      - results
    PointEvent:
      type: object
      properties:
        seq:
          type: integer
          maximum: 5000
          minimum: 1
        device:
          $ref: '#/components/schemas/DeviceKind'
        at:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/PointEventType'
        side:
          $ref: '#/components/schemas/Side'
        pointValue:
          $ref: '#/components/schemas/PointValue'
      required:
      - at
      - device
      - pointValue
      - seq
      - side
      - type
    PointEventType:
      enum:
      - point
      type: string
    PointValue:
      enum:
      - 1
      - 2
      - 3
      type: integer
    PointsOptions:
      type: object
      properties:
        bestOf:
          type: integer
          maximum: 7
          minimum: 1
        kind:
          $ref: '#/components/schemas/PointsOptionsKind'
        targetPoints:
          type: integer
          maximum: 99
          minimum: 3
        finalTargetPoints:
          type: integer
          maximum: 99
          minimum: 3
        winBy:
          $ref: '#/components/schemas/OneOrTwo'
        maxPoints:
          type: integer
          maximum: 99
          nullable: true
        scoringMode:
          $ref: '#/components/schemas/ScoringMode'
      required:
      - bestOf
      - finalTargetPoints
      - kind
      - maxPoints
      - scoringMode
      - targetPoints
      - winBy
    PointsOptionsKind:
      enum:
      - points
      type: string
    PollPairing:
      type: object
      properties:
        secret:
          type: string
          maxLength: 100
      required:
      - secret
    PublishDraw:
      type: object
      properties:
        entrantIds:
          type: array
          items:
            type: string
            format: uuid
          description: The previewed seeding.
          maxItems: 64
    PushDevice:
      type: object
      properties:
        token:
          type: string
          maxLength: 512
      required:
      - token
    RatedPerson:
      type: object
      description: A person with a rating for each sport played.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          format: uri
          nullable: true
        ratings:
          type: array
          items:
            $ref: '#/components/schemas/RatingSummary'
      required:
      - displayName
      - id
      - photoUrl
      - ratings
    Rating:
      type: object
      description: What a list of people shows of a rating.
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        rating:
          type: integer
        tier:
          $ref: '#/components/schemas/Tier'
        matchesPlayed:
          type: integer
          description: Rated matches only.
        isProvisional:
          type: boolean
        peak:
          type: integer
        lastChange:
          type: integer
        tierProgress:
          allOf:
          - $ref: '#/components/schemas/TierProgress'
          nullable: true
          readOnly: true
          description: Null in the top tier.
      required:
      - isProvisional
      - lastChange
      - matchesPlayed
      - peak
      - rating
      - sport
      - tier
      - tierProgress
    RatingChange:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        change:
          type: integer
        rating:
          type: integer
          description: The rating after the match.
        tierBefore:
          $ref: '#/components/schemas/Tier'
        tierAfter:
          $ref: '#/components/schemas/Tier'
      required:
      - change
      - rating
      - tierAfter
      - tierBefore
      - userId
    RatingHistory:
      type: object
      properties:
        ratings:
          type: array
          items:
            type: integer
          description: Oldest first, ending at the current rating.
        changeIn30Days:
          type: integer
      required:
      - changeIn30Days
      - ratings
    RatingSummary:
      type: object
      description: What a list of people shows of a rating.
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        rating:
          type: integer
        tier:
          $ref: '#/components/schemas/Tier'
      required:
      - rating
      - sport
      - tier
    Receipt:
      type: object
      properties:
        store:
          $ref: '#/components/schemas/Store'
        purchaseId:
          type: string
          description: Apple's transaction id, or Google's purchase token.
          maxLength: 1000
          pattern: ^[A-Za-z0-9_-][A-Za-z0-9._-]*$
      required:
      - purchaseId
      - store
    RecurringFixture:
      type: object
      properties:
        id:
          type: string
          format: uuid
        groupId:
          type: string
          format: uuid
          nullable: true
        groupName:
          type: string
          nullable: true
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        sideA:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
        sideB:
          type: array
          items:
            $ref: '#/components/schemas/MatchPlayer'
        rated:
          type: boolean
        status:
          $ref: '#/components/schemas/RecurringFixtureStatus'
        cadence:
          $ref: '#/components/schemas/Cadence'
        timeZone:
          type: string
        next:
          $ref: '#/components/schemas/Occurrence'
        canManage:
          type: boolean
      required:
      - cadence
      - canManage
      - format
      - groupId
      - groupName
      - id
      - next
      - options
      - rated
      - sideA
      - sideB
      - sport
      - status
      - timeZone
    RecurringFixtureStatus:
      enum:
      - active
      - paused
      - ended
      type: string
    Relationship:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/RelationshipStatus'
        canRequest:
          type: boolean
      required:
      - canRequest
      - status
    RelationshipStatus:
      enum:
      - none
      - friends
      - requestSent
      - requestReceived
      - blocked
      type: string
    ReportReason:
      enum:
      - harassment
      - offensiveContent
      - falseResults
      - spam
      - other
      type: string
    RequestCode:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    RescheduleChallenge:
      type: object
      properties:
        proposedAt:
          type: string
          format: date-time
      required:
      - proposedAt
    Rival:
      type: object
      description: What any user may see of another.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type: string
          format: uri
          nullable: true
        record:
          $ref: '#/components/schemas/RivalRecord'
      required:
      - displayName
      - id
      - photoUrl
      - record
    RivalRecord:
      type: object
      description: The caller's results against one opponent.
      properties:
        wins:
          type: integer
        losses:
          type: integer
        form:
          type: array
          items:
            $ref: '#/components/schemas/Outcome'
          description: Newest first.
      required:
      - form
      - losses
      - wins
    RivalSportRecord:
      type: object
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        record:
          $ref: '#/components/schemas/RivalRecord'
      required:
      - record
      - sport
    ScoreEvent:
      oneOf:
      - $ref: '#/components/schemas/PointEvent'
      - $ref: '#/components/schemas/ServeEvent'
      - $ref: '#/components/schemas/TimeoutEvent'
      - $ref: '#/components/schemas/PeriodEndEvent'
      - $ref: '#/components/schemas/UndoEvent'
    ScoringMode:
      enum:
      - rally
      - sideOut
      type: string
    ScoringOptions:
      oneOf:
      - $ref: '#/components/schemas/SetsOptions'
      - $ref: '#/components/schemas/PointsOptions'
      - $ref: '#/components/schemas/PeriodsOptions'
    Seeding:
      type: object
      properties:
        entrantIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Top seed first; null for by rating.
          maxItems: 64
      required:
      - entrantIds
    SendChallenge:
      type: object
      properties:
        proposedAt:
          type: string
          format: date-time
        toId:
          type: string
          format: uuid
        sport:
          $ref: '#/components/schemas/Sport'
        message:
          type: string
          maxLength: 140
        ladderId:
          type: string
          format: uuid
          nullable: true
        options:
          allOf:
          - $ref: '#/components/schemas/ScoringOptions'
          description: Ignored on a ladder, which has its own.
      required:
      - proposedAt
      - sport
      - toId
    ServeEvent:
      type: object
      properties:
        seq:
          type: integer
          maximum: 5000
          minimum: 1
        device:
          $ref: '#/components/schemas/DeviceKind'
        at:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/ServeEventType'
        side:
          $ref: '#/components/schemas/Side'
        playerIndex:
          $ref: '#/components/schemas/PlayerIndex'
        serverNumber:
          $ref: '#/components/schemas/OneOrTwo'
      required:
      - at
      - device
      - seq
      - side
      - type
    ServeEventType:
      enum:
      - serve
      type: string
    SetScore:
      type: object
      properties:
        index:
          type: integer
          minimum: 0
        gamesA:
          type: integer
          minimum: 0
        gamesB:
          type: integer
          minimum: 0
        pointsA:
          type: integer
          minimum: 0
        pointsB:
          type: integer
          minimum: 0
        tiebreak:
          type: boolean
      required:
      - gamesA
      - gamesB
      - index
      - pointsA
      - pointsB
      - tiebreak
    SetsOptions:
      type: object
      properties:
        bestOf:
          type: integer
          maximum: 7
          minimum: 1
        kind:
          $ref: '#/components/schemas/SetsOptionsKind'
        gamesPerSet:
          type: integer
          maximum: 10
          minimum: 2
        tiebreakAtGames:
          type: integer
          maximum: 12
          minimum: 1
        deuceRule:
          $ref: '#/components/schemas/DeuceRule'
        finalSetRule:
          $ref: '#/components/schemas/FinalSetRule'
      required:
      - bestOf
      - deuceRule
      - finalSetRule
      - gamesPerSet
      - kind
      - tiebreakAtGames
    SetsOptionsKind:
      enum:
      - sets
      type: string
    SettleResult:
      type: object
      properties:
        revision:
          type: integer
          minimum: 0
        result:
          allOf:
          - $ref: '#/components/schemas/OrganiserResult'
          description: Omit it to confirm the submitted result.
      required:
      - revision
    Side:
      enum:
      - A
      - B
      type: string
    SideForecast:
      type: object
      properties:
        winProbability:
          type: number
          format: double
        changeOnWin:
          type: integer
      required:
      - changeOnWin
      - winProbability
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - token
      - user
    SkipFixture:
      type: object
      properties:
        occurrenceId:
          type: string
          format: uuid
          description: The id of the fixture's `next`.
      required:
      - occurrenceId
    Sport:
      enum:
      - tennis
      - padel
      - pickleball
      - badminton
      - tableTennis
      - squash
      - racquetball
      - basketball
      - volleyball
      type: string
    SportProfile:
      type: object
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        rating:
          allOf:
          - $ref: '#/components/schemas/Rating'
          nullable: true
          description: Null until the first rated match.
        wins:
          type: integer
        losses:
          type: integer
        form:
          type: array
          items:
            $ref: '#/components/schemas/Outcome'
          description: Oldest first.
        bests:
          type: array
          items:
            $ref: '#/components/schemas/PersonalBest'
        bestPartnership:
          allOf:
          - $ref: '#/components/schemas/Partnership'
          nullable: true
      required:
      - bestPartnership
      - bests
      - form
      - losses
      - rating
      - sport
      - wins
    Standing:
      type: object
      properties:
        rank:
          type: integer
        seed:
          type: integer
        matches:
          $ref: '#/components/schemas/Tally'
        sets:
          $ref: '#/components/schemas/Tally'
        points:
          allOf:
          - $ref: '#/components/schemas/Tally'
          description: Games in tennis and padel.
        tiebreak:
          allOf:
          - $ref: '#/components/schemas/Tiebreak'
          nullable: true
      required:
      - matches
      - points
      - rank
      - seed
      - sets
      - tiebreak
    Store:
      enum:
      - appStore
      - playStore
      type: string
    Streak:
      type: object
      description: A week is given as the date of its Monday, in the player's time
        zone.
      properties:
        weeks:
          type: integer
        longestWeeks:
          type: integer
        currentWeek:
          type: string
          format: date
        activeWeeks:
          type: array
          items:
            type: string
            format: date
        frozenWeeks:
          type: array
          items:
            type: string
            format: date
        freezeCount:
          type: integer
          description: Spent only while the player is a member.
        isFreezeEnabled:
          type: boolean
      required:
      - activeWeeks
      - currentWeek
      - freezeCount
      - frozenWeeks
      - isFreezeEnabled
      - longestWeeks
      - weeks
    SyncMatch:
      type: object
      description: Adds two sides of the format's size, in which no registered player
        appears twice.
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        sideA:
          type: array
          items:
            $ref: '#/components/schemas/PlayerRef'
        sideB:
          type: array
          items:
            $ref: '#/components/schemas/PlayerRef'
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/SyncStatus'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        revision:
          type: integer
          minimum: 0
          description: The last one seen; 0 by default.
        rated:
          type: boolean
          description: True by default. Read only on the first sync.
        endReason:
          allOf:
          - $ref: '#/components/schemas/EndReason'
          nullable: true
        winner:
          allOf:
          - $ref: '#/components/schemas/Side'
          nullable: true
        sets:
          type: array
          items:
            $ref: '#/components/schemas/SetScore'
        contextType:
          allOf:
          - $ref: '#/components/schemas/ContextType'
          nullable: true
        contextId:
          type: string
          format: uuid
          nullable: true
      required:
      - format
      - id
      - options
      - sideA
      - sideB
      - sport
      - startedAt
      - status
    SyncRequest:
      type: object
      properties:
        match:
          $ref: '#/components/schemas/SyncMatch'
        events:
          type: array
          items:
            $ref: '#/components/schemas/ScoreEvent'
      required:
      - events
      - match
    SyncStatus:
      enum:
      - draft
      - live
      - paused
      - awaitingConfirm
      - abandoned
      type: string
    Tally:
      type: object
      properties:
        won:
          type: integer
        lost:
          type: integer
      required:
      - lost
      - won
    Tiebreak:
      type: object
      properties:
        rule:
          $ref: '#/components/schemas/TiebreakRule'
        won:
          type: integer
        lost:
          type: integer
      required:
      - lost
      - rule
      - won
    TiebreakRule:
      enum:
      - headToHead
      - setRatio
      - pointRatio
      - seed
      type: string
    Tier:
      enum:
      - firstServe
      - baseline
      - rally
      - advantage
      - setPoint
      - matchPoint
      - centreCourt
      type: string
    TierProgress:
      type: object
      properties:
        nextTier:
          $ref: '#/components/schemas/Tier'
        pointsToNextTier:
          type: integer
        fraction:
          type: number
          format: double
          description: From 0 at the start of the tier towards 1 at its end.
      required:
      - fraction
      - nextTier
      - pointsToNextTier
    TimeoutEvent:
      type: object
      properties:
        seq:
          type: integer
          maximum: 5000
          minimum: 1
        device:
          $ref: '#/components/schemas/DeviceKind'
        at:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/TimeoutEventType'
        side:
          $ref: '#/components/schemas/Side'
      required:
      - at
      - device
      - seq
      - side
      - type
    TimeoutEventType:
      enum:
      - timeout
      type: string
    Tournament:
      type: object
      properties:
        id:
          type: string
          format: uuid
        groupId:
          type: string
          format: uuid
        name:
          type: string
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        type:
          $ref: '#/components/schemas/TournamentType'
        status:
          $ref: '#/components/schemas/TournamentStatus'
        startsAt:
          type: string
          format: date-time
        endsOn:
          type: string
          format: date
          nullable: true
        entrantCount:
          type: integer
        isEntered:
          type: boolean
        canManage:
          type: boolean
        options:
          $ref: '#/components/schemas/ScoringOptions'
        timeZone:
          type: string
        dailyStartTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$
        dailyEndTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$
        courtCount:
          type: integer
        slotMinutes:
          type: integer
        isSeededManually:
          type: boolean
        championSeed:
          type: integer
          nullable: true
        publicToken:
          type: string
          nullable: true
          description: The page is at /t/{token}.
      required:
      - canManage
      - championSeed
      - courtCount
      - dailyEndTime
      - dailyStartTime
      - endsOn
      - entrantCount
      - format
      - groupId
      - id
      - isEntered
      - isSeededManually
      - name
      - options
      - publicToken
      - slotMinutes
      - sport
      - startsAt
      - status
      - timeZone
      - type
    TournamentFixture:
      type: object
      properties:
        id:
          type: string
          format: uuid
        round:
          type: integer
        position:
          type: integer
        seedA:
          type: integer
          nullable: true
        seedB:
          type: integer
          nullable: true
        scheduledAt:
          type: string
          format: date-time
          nullable: true
        court:
          type: integer
          nullable: true
        status:
          $ref: '#/components/schemas/TournamentFixtureStatus'
        winner:
          allOf:
          - $ref: '#/components/schemas/Side'
          nullable: true
        endReason:
          allOf:
          - $ref: '#/components/schemas/EndReason'
          nullable: true
        matchId:
          type: string
          format: uuid
          nullable: true
        sets:
          type: array
          items:
            $ref: '#/components/schemas/SetScore'
      required:
      - court
      - endReason
      - id
      - matchId
      - position
      - round
      - scheduledAt
      - seedA
      - seedB
      - sets
      - status
      - winner
    TournamentFixtureStatus:
      enum:
      - bye
      - scheduled
      - live
      - awaitingConfirm
      - disputed
      - finished
      type: string
    TournamentSetup:
      type: object
      description: A sport with a format and options that fit it.
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        name:
          type: string
          maxLength: 60
          minLength: 2
        type:
          $ref: '#/components/schemas/TournamentType'
        startsAt:
          type: string
          format: date-time
        endsOn:
          type: string
          format: date
          nullable: true
          description: The last day of play.
        timeZone:
          type: string
          description: The caller's by default.
        dailyStartTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$
          description: 09:00 by default.
        dailyEndTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]$
          description: 21:00 by default.
        courtCount:
          type: integer
          maximum: 32
          minimum: 1
          default: 2
        slotMinutes:
          type: integer
          maximum: 240
          minimum: 10
          default: 60
      required:
      - format
      - name
      - options
      - sport
      - startsAt
      - type
    TournamentStatus:
      enum:
      - draft
      - open
      - running
      - complete
      type: string
    TournamentSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        groupId:
          type: string
          format: uuid
        name:
          type: string
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        type:
          $ref: '#/components/schemas/TournamentType'
        status:
          $ref: '#/components/schemas/TournamentStatus'
        startsAt:
          type: string
          format: date-time
        endsOn:
          type: string
          format: date
          nullable: true
        entrantCount:
          type: integer
        isEntered:
          type: boolean
        canManage:
          type: boolean
      required:
      - canManage
      - endsOn
      - entrantCount
      - format
      - groupId
      - id
      - isEntered
      - name
      - sport
      - startsAt
      - status
      - type
    TournamentType:
      enum:
      - singleElim
      - roundRobin
      type: string
    UndoEvent:
      type: object
      properties:
        seq:
          type: integer
          maximum: 5000
          minimum: 1
        device:
          $ref: '#/components/schemas/DeviceKind'
        at:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/UndoEventType'
      required:
      - at
      - device
      - seq
      - type
    UndoEventType:
      enum:
      - undo
      type: string
    UnreadCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    UpdateClub:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
          minLength: 2
        sports:
          type: array
          items:
            $ref: '#/components/schemas/Sport'
          maxItems: 9
          minItems: 1
        seasonStart:
          type: string
          format: date
          nullable: true
    UpdateFixture:
      type: object
      description: Adds two sides of the format's size, in which no registered player
        appears twice.
      properties:
        sport:
          $ref: '#/components/schemas/Sport'
        format:
          $ref: '#/components/schemas/MatchFormat'
        options:
          $ref: '#/components/schemas/ScoringOptions'
        sideA:
          type: array
          items:
            $ref: '#/components/schemas/PlayerRef'
        sideB:
          type: array
          items:
            $ref: '#/components/schemas/PlayerRef'
        rated:
          type: boolean
        cadence:
          $ref: '#/components/schemas/Cadence'
        nextAt:
          type: string
          format: date-time
      required:
      - cadence
      - format
      - nextAt
      - options
      - sideA
      - sideB
      - sport
    UpdateLadder:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
          minLength: 2
        options:
          $ref: '#/components/schemas/ScoringOptions'
        challengeRange:
          type: integer
          maximum: 10
          minimum: 1
        hasForfeits:
          type: boolean
        isClosed:
          type: boolean
    UpdateMe:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 30
          minLength: 2
        homeSports:
          type: array
          items:
            $ref: '#/components/schemas/Sport'
          maxItems: 9
        timeZone:
          type: string
        contactEmail:
          type: string
          format: email
          nullable: true
          description: The sign-in address to opt in to mail, or null to opt out.
          maxLength: 254
    VerifyCode:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          description: Six digits. Spaces and dashes are ignored.
          maxLength: 32
      required:
      - code
      - email
    Walkover:
      type: object
      properties:
        absentSides:
          type: array
          items:
            $ref: '#/components/schemas/Side'
          description: Empty to cancel.
          maxItems: 2
      required:
      - absentSides
    Watch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        pairedAt:
          type: string
          format: date-time
      required:
      - id
      - pairedAt
    WatchCredentials:
      type: object
      properties:
        accountId:
          type: string
          format: uuid
        token:
          type: string
      required:
      - accountId
      - token
    ErrorReply:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          description: Messages by dotted path of the request field.
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
  responses:
    ErrorReply:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorReply'
