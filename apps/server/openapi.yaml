openapi: 3.0.3
info:
  title: Takeboard API
  version: '1'
paths:
  /auth/apple:
    get:
      operationId: authAppleRetrieve
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppleConfig'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    post:
      operationId: authAppleCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/request-code:
    post:
      operationId: authRequestCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /auth/verify-code:
    post:
      operationId: authVerifyCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /entitlement:
    get:
      operationId: entitlementRetrieve
      tags:
      - entitlement
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /forecast:
    get:
      operationId: forecastRetrieve
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: timeZone
        schema:
          type: string
        description: Looked up from the location when absent or blank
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
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /invites:
    get:
      operationId: invitesList
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReceivedInvite'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /invites/{token}:
    get:
      operationId: invitesRetrieve
      parameters:
      - in: path
        name: token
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
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /invites/{token}/accept:
    post:
      operationId: invitesAcceptCreate
      parameters:
      - in: path
        name: token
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
                $ref: '#/components/schemas/AcceptedInvite'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /invites/{token}/decline:
    post:
      operationId: invitesDeclineCreate
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: meDestroy
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /me/device-token:
    put:
      operationId: meDeviceTokenUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /notifications:
    get:
      operationId: notificationsRetrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: date-time
        description: The previous page's nextCursor
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /notifications/read:
    post:
      operationId: notificationsReadCreate
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadSelectionRequest'
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /places:
    get:
      operationId: placesList
      parameters:
      - in: query
        name: query
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - places
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Place'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects:
    get:
      operationId: projectsList
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ProjectSummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    post:
      operationId: projectsCreate
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectSummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}:
    patch:
      operationId: projectsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProjectUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsDestroy
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/batch:
    post:
      operationId: projectsBatchCreate
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/call-sheets:
    post:
      operationId: projectsCallSheetsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallSheetCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/call-sheets/{id}:
    patch:
      operationId: projectsCallSheetsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCallSheetUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsCallSheetsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/changes:
    get:
      operationId: projectsChangesRetrieve
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/comments:
    post:
      operationId: projectsCommentsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/comments/{id}:
    delete:
      operationId: projectsCommentsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/crew-calls:
    post:
      operationId: projectsCrewCallsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CrewCallCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/crew-calls/{id}:
    patch:
      operationId: projectsCrewCallsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCrewCallUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsCrewCallsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/images/{id}:
    delete:
      operationId: projectsImagesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/images/{id}/{size}:
    get:
      operationId: projectsImagesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: size
        schema:
          type: string
          enum:
          - full
          - thumbnail
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/images/{id}/move:
    post:
      operationId: projectsImagesMoveCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/imports:
    post:
      operationId: projectsImportsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/imports/{id}:
    delete:
      operationId: projectsImportsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/imports/preview:
    post:
      operationId: projectsImportsPreviewCreate
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportSourceRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/invites:
    get:
      operationId: projectsInvitesList
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invite'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    post:
      operationId: projectsInvitesCreate
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/invites/{inviteId}:
    delete:
      operationId: projectsInvitesDestroy
      parameters:
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/members/{membershipId}:
    patch:
      operationId: projectsMembersPartialUpdate
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberRoleRequest'
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsMembersDestroy
      parameters:
      - in: path
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/scenes:
    post:
      operationId: projectsScenesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SceneCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/scenes/{id}:
    patch:
      operationId: projectsScenesPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSceneUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsScenesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/scenes/{id}/move:
    post:
      operationId: projectsScenesMoveCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/share-link:
    get:
      operationId: projectsShareLinkRetrieve
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    post:
      operationId: projectsShareLinkCreate
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsShareLinkDestroy
      parameters:
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shoot-days:
    post:
      operationId: projectsShootDaysCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShootDayCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shoot-days/{id}:
    patch:
      operationId: projectsShootDaysPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShootDayUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsShootDaysDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shoot-days/{id}/move:
    post:
      operationId: projectsShootDaysMoveCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shot-numbers:
    post:
      operationId: projectsShotNumbersCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShotNumbersRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shots:
    post:
      operationId: projectsShotsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShotCreateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shots/{id}:
    patch:
      operationId: projectsShotsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShotUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
    delete:
      operationId: projectsShotsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shots/{id}/images:
    post:
      operationId: projectsShotsImagesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shots/{id}/move:
    post:
      operationId: projectsShotsMoveCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShotMoveRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shots/{id}/restore:
    post:
      operationId: projectsShotsRestoreCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /projects/{projectId}/shots/{id}/takes:
    post:
      operationId: projectsShotsTakesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TakesRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangeSet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /purchases:
    post:
      operationId: purchasesCreate
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /share-links/{token}:
    get:
      operationId: shareLinksRetrieve
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - share-links
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharedStoryboard'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /share-links/{token}/images/{id}/{size}:
    get:
      operationId: shareLinksImagesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: size
        schema:
          type: string
          enum:
          - full
          - thumbnail
        required: true
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - share-links
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
  /time-zones:
    get:
      operationId: timeZonesRetrieve
      tags:
      - time-zones
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeZoneList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Error
components:
  schemas:
    AcceptedInvite:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
      required:
      - projectId
    AppleConfig:
      type: object
      properties:
        clientId:
          type: string
          nullable: true
      required:
      - clientId
    AppleSignInRequest:
      type: object
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8192
        nonce:
          type: string
          minLength: 1
          maxLength: 128
        authorizationCode:
          type: string
          minLength: 1
          description: Lets the server revoke the authorization when the account is
            deleted
          maxLength: 1024
        displayName:
          type: string
          maxLength: 40
      required:
      - identityToken
      - nonce
    AspectRatio:
      enum:
      - '16:9'
      - '9:16'
      - '1:1'
      - '4:3'
      - '4:5'
      - 2.39:1
      type: string
    BatchRequest:
      type: object
      properties:
        writes:
          type: array
          items:
            $ref: '#/components/schemas/BatchWriteRequest'
          maxItems: 50
          minItems: 1
      required:
      - writes
    BatchResult:
      type: object
      properties:
        appliedCount:
          type: integer
          description: The number of leading writes that are stored, replays included
        changeSet:
          $ref: '#/components/schemas/ChangeSet'
      required:
      - appliedCount
      - changeSet
    BatchWriteRequest:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/Method'
        path:
          type: string
          description: Relative to /projects/{projectId}
          maxLength: 200
        body:
          type: object
          additionalProperties: {}
        idempotencyKey:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - idempotencyKey
      - method
      - path
    CallSheet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        fieldEditedAt:
          type: object
          additionalProperties:
            type: integer
        shootDayId:
          type: string
          format: uuid
        placeName:
          type: string
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        timeZone:
          type: string
          maxLength: 64
        generalCall:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        weatherSummary:
          type: string
          maxLength: 200
        tempMinC:
          type: number
          format: double
          nullable: true
        tempMaxC:
          type: number
          format: double
          nullable: true
        isWeatherManual:
          type: boolean
        weatherFetchedAt:
          type: string
          format: date-time
          nullable: true
        weatherKey:
          type: string
          maxLength: 160
        sunKey:
          type: string
          maxLength: 160
        sunrise:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        sunset:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        dayType:
          allOf:
          - $ref: '#/components/schemas/DayType'
          nullable: true
        notes:
          type: string
          maxLength: 2000
      required:
      - dayType
      - deletedAt
      - fieldEditedAt
      - generalCall
      - id
      - isWeatherManual
      - lat
      - lng
      - notes
      - placeName
      - shootDayId
      - sunKey
      - sunrise
      - sunset
      - tempMaxC
      - tempMinC
      - timeZone
      - updatedAt
      - weatherFetchedAt
      - weatherKey
      - weatherSummary
    CallSheetCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        shootDayId:
          type: string
          format: uuid
        placeName:
          type: string
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        timeZone:
          type: string
          maxLength: 64
        generalCall:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        weatherSummary:
          type: string
          maxLength: 200
        tempMinC:
          type: number
          format: double
          maximum: 60
          minimum: -90
          nullable: true
        tempMaxC:
          type: number
          format: double
          maximum: 60
          minimum: -90
          nullable: true
        isWeatherManual:
          type: boolean
        weatherFetchedAt:
          type: string
          format: date-time
          nullable: true
        weatherKey:
          type: string
          maxLength: 160
        sunKey:
          type: string
          maxLength: 160
        sunrise:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        sunset:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        dayType:
          allOf:
          - $ref: '#/components/schemas/DayType'
          nullable: true
        notes:
          type: string
          maxLength: 2000
      required:
      - id
      - shootDayId
    ChangeSet:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
        epoch:
          type: string
          format: uuid
        updatedAfter:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        serverTime:
          type: string
          format: date-time
        projects:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/Scene'
        shots:
          type: array
          items:
            $ref: '#/components/schemas/Shot'
        images:
          type: array
          items:
            $ref: '#/components/schemas/ReferenceImage'
        comments:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        shootDays:
          type: array
          items:
            $ref: '#/components/schemas/ShootDay'
        callSheets:
          type: array
          items:
            $ref: '#/components/schemas/CallSheet'
        crewCalls:
          type: array
          items:
            $ref: '#/components/schemas/CrewCall'
      required:
      - callSheets
      - comments
      - crewCalls
      - epoch
      - images
      - memberships
      - projectId
      - projects
      - scenes
      - serverTime
      - shootDays
      - shots
      - updatedAfter
      - updatedAt
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        shotId:
          type: string
          format: uuid
          nullable: true
        authorId:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
          maxLength: 2000
        mentions:
          type: array
          items:
            type: string
            format: uuid
        mentionRanges:
          type: array
          items:
            $ref: '#/components/schemas/MentionRange'
        createdAt:
          type: string
          format: date-time
      required:
      - authorId
      - body
      - createdAt
      - deletedAt
      - id
      - mentionRanges
      - mentions
      - shotId
      - updatedAt
    CommentCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        shotId:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
          minLength: 1
          maxLength: 2000
        mentionRanges:
          type: array
          items:
            $ref: '#/components/schemas/MentionRangeRequest'
          description: The mentions chosen in the picker, in order. Typed ones are
            resolved by name.
          maxItems: 1000
      required:
      - body
      - id
    CrewCall:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        fieldEditedAt:
          type: object
          additionalProperties:
            type: integer
        callSheetId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        role:
          type: string
          maxLength: 80
        phone:
          type: string
          maxLength: 40
        callTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        sortIndex:
          type: number
          format: double
      required:
      - callSheetId
      - callTime
      - deletedAt
      - fieldEditedAt
      - id
      - name
      - phone
      - role
      - sortIndex
      - updatedAt
    CrewCallCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        callSheetId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        role:
          type: string
          maxLength: 80
        phone:
          type: string
          maxLength: 40
        callTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - callSheetId
      - id
    DailyWeather:
      type: object
      properties:
        summary:
          $ref: '#/components/schemas/WeatherSummary'
        tempMinC:
          type: number
          format: double
        tempMaxC:
          type: number
          format: double
      required:
      - summary
      - tempMaxC
      - tempMinC
    DayType:
      enum:
      - normal
      - polarDay
      - polarNight
      type: string
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 2048
          pattern: ^[!-~]+$
        platform:
          $ref: '#/components/schemas/Platform'
      required:
      - platform
      - token
    Entitlement:
      type: object
      properties:
        tier:
          $ref: '#/components/schemas/Tier'
        status:
          $ref: '#/components/schemas/EntitlementStatus'
        plan:
          allOf:
          - $ref: '#/components/schemas/Plan'
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
        willRenew:
          type: boolean
        trialUsed:
          type: boolean
        isTrialEligible:
          type: boolean
        manageUrl:
          type: string
        freeProjectLimit:
          type: integer
          readOnly: true
      required:
      - expiresAt
      - freeProjectLimit
      - isTrialEligible
      - manageUrl
      - plan
      - status
      - tier
      - trialUsed
      - willRenew
    EntitlementStatus:
      enum:
      - free
      - trial
      - pro
      - lapsed
      type: string
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    Forecast:
      type: object
      properties:
        timeZone:
          type: string
        sunrise:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        sunset:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        dayType:
          $ref: '#/components/schemas/DayType'
        status:
          $ref: '#/components/schemas/WeatherStatus'
        weather:
          allOf:
          - $ref: '#/components/schemas/DailyWeather'
          nullable: true
        fetchedAt:
          type: string
          format: date-time
      required:
      - dayType
      - fetchedAt
      - status
      - sunrise
      - sunset
      - timeZone
      - weather
    ImageUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
    ImportColumn:
      type: object
      properties:
        header:
          type: string
        field:
          $ref: '#/components/schemas/ImportField'
        sample:
          type: string
      required:
      - field
      - header
      - sample
    ImportField:
      enum:
      - number
      - scene
      - sceneName
      - location
      - timeOfDay
      - content
      - shotSize
      - movement
      - focalLength
      - dialogue
      - duration
      - status
      - takes
      - notes
      - labeledNotes
      - skip
      type: string
    ImportPreview:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/ImportScene'
        shots:
          type: array
          items:
            $ref: '#/components/schemas/ImportShot'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ImportWarning'
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/ImportSkippedRow'
        conflictingNumber:
          type: string
          nullable: true
          description: Why the source's numbers cannot be kept
      required:
      - columns
      - conflictingNumber
      - scenes
      - shots
      - skippedRows
      - warnings
    ImportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/ImportSceneRequest'
          maxItems: 500
        shots:
          type: array
          items:
            $ref: '#/components/schemas/ImportShotRequest'
          maxItems: 5000
          minItems: 1
        keepNumbers:
          type: boolean
      required:
      - id
      - keepNumbers
      - scenes
      - shots
    ImportScene:
      type: object
      properties:
        number:
          type: string
          maxLength: 12
        name:
          type: string
          maxLength: 80
        locationNote:
          type: string
          maxLength: 200
        timeOfDay:
          allOf:
          - $ref: '#/components/schemas/TimeOfDay'
          nullable: true
    ImportSceneRequest:
      type: object
      properties:
        number:
          type: string
          maxLength: 12
        name:
          type: string
          maxLength: 80
        locationNote:
          type: string
          maxLength: 200
        timeOfDay:
          allOf:
          - $ref: '#/components/schemas/TimeOfDay'
          nullable: true
    ImportShot:
      type: object
      properties:
        row:
          type: integer
          readOnly: true
        sceneIndex:
          type: integer
          minimum: 0
          nullable: true
        number:
          type: string
          nullable: true
          maxLength: 12
          pattern: ^(?![0-9]{7})
        content:
          type: string
          maxLength: 500
        shotSize:
          $ref: '#/components/schemas/ShotSize'
        movement:
          $ref: '#/components/schemas/Movement'
        focalLengthMm:
          type: integer
          maximum: 800
          minimum: 8
          nullable: true
        dialogue:
          type: string
          maxLength: 1000
        durationSec:
          type: number
          format: double
          maximum: 600
          minimum: 0.5
        status:
          $ref: '#/components/schemas/ShotStatus'
        takes:
          type: integer
          maximum: 99
          minimum: 0
        notes:
          type: string
          maxLength: 2000
      required:
      - row
    ImportShotRequest:
      type: object
      properties:
        sceneIndex:
          type: integer
          minimum: 0
          nullable: true
        number:
          type: string
          nullable: true
          minLength: 1
          maxLength: 12
          pattern: ^(?![0-9]{7})
        content:
          type: string
          maxLength: 500
        shotSize:
          $ref: '#/components/schemas/ShotSize'
        movement:
          $ref: '#/components/schemas/Movement'
        focalLengthMm:
          type: integer
          maximum: 800
          minimum: 8
          nullable: true
        dialogue:
          type: string
          maxLength: 1000
        durationSec:
          type: number
          format: double
          maximum: 600
          minimum: 0.5
        status:
          $ref: '#/components/schemas/ShotStatus'
        takes:
          type: integer
          maximum: 99
          minimum: 0
        notes:
          type: string
          maxLength: 2000
    ImportSkippedRow:
      type: object
      properties:
        row:
          type: integer
        text:
          type: string
      required:
      - row
      - text
    ImportSourceRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        text:
          type: string
          description: Instead of a file
        mapping:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
          description: The field of each column, which overrides the detected one
          maxItems: 100
    ImportWarning:
      type: object
      properties:
        shotIndex:
          type: integer
        row:
          type: integer
        code:
          $ref: '#/components/schemas/ImportWarningCode'
        value:
          type: string
      required:
      - code
      - row
      - shotIndex
      - value
    ImportWarningCode:
      enum:
      - unknown_value
      - approximate_value
      - text_moved_to_notes
      - text_omitted
      type: string
    InboxPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          format: date-time
          nullable: true
        unreadCount:
          type: integer
      required:
      - nextCursor
      - results
      - unreadCount
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        role:
          $ref: '#/components/schemas/InviteRole'
        token:
          type: string
        url:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/InviteStatus'
          readOnly: true
        expiresAt:
          type: string
          format: date-time
      required:
      - email
      - expiresAt
      - id
      - role
      - status
      - token
      - url
    InviteCreateRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/InviteRole'
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - role
    InvitePreview:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/InviteStatus'
        role:
          $ref: '#/components/schemas/InviteRole'
        maskedEmail:
          type: string
        isAddressee:
          type: boolean
        projectTitle:
          type: string
        inviterName:
          type: string
        joinedProjectId:
          type: string
          format: uuid
          nullable: true
      required:
      - inviterName
      - isAddressee
      - joinedProjectId
      - maskedEmail
      - projectTitle
      - role
      - status
    InviteRole:
      enum:
      - editor
      - status
      - viewer
      type: string
    InviteStatus:
      enum:
      - pending
      - accepted
      - revoked
      - expired
      type: string
    Locale:
      enum:
      - system
      - en
      - zh-Hans
      - zh-Hant
      type: string
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        userId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        displayName:
          type: string
          maxLength: 40
        email:
          type: string
      required:
      - deletedAt
      - displayName
      - email
      - id
      - role
      - updatedAt
      - userId
    MentionRange:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        start:
          type: integer
        end:
          type: integer
      required:
      - end
      - start
      - userId
    MentionRangeRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        start:
          type: integer
        end:
          type: integer
      required:
      - end
      - start
      - userId
    Method:
      enum:
      - POST
      - PATCH
      - DELETE
      type: string
    MoveRequest:
      type: object
      properties:
        afterId:
          type: string
          format: uuid
          nullable: true
      required:
      - afterId
    Movement:
      enum:
      - static
      - pan
      - tilt
      - dolly
      - truck
      - zoom
      - handheld
      - gimbal
      - crane
      - other
      type: string
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        isRead:
          type: boolean
        projectId:
          type: string
          format: uuid
        projectTitle:
          type: string
        commentId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        body:
          type: string
        mentionRanges:
          type: array
          items:
            $ref: '#/components/schemas/MentionRange'
        shotId:
          type: string
          format: uuid
          nullable: true
        shot:
          allOf:
          - $ref: '#/components/schemas/ShotPreview'
          nullable: true
          description: Null for the project's thread and for a deleted shot
      required:
      - authorId
      - authorName
      - body
      - commentId
      - createdAt
      - id
      - isRead
      - mentionRanges
      - projectId
      - projectTitle
      - shot
      - shotId
    PatchedCallSheetUpdateRequest:
      type: object
      properties:
        editedAt:
          type: integer
          minimum: 0
          description: Epoch milliseconds
        placeName:
          type: string
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        timeZone:
          type: string
          maxLength: 64
        generalCall:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        weatherSummary:
          type: string
          maxLength: 200
        tempMinC:
          type: number
          format: double
          maximum: 60
          minimum: -90
          nullable: true
        tempMaxC:
          type: number
          format: double
          maximum: 60
          minimum: -90
          nullable: true
        isWeatherManual:
          type: boolean
        weatherFetchedAt:
          type: string
          format: date-time
          nullable: true
        weatherKey:
          type: string
          maxLength: 160
        sunKey:
          type: string
          maxLength: 160
        sunrise:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        sunset:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        dayType:
          allOf:
          - $ref: '#/components/schemas/DayType'
          nullable: true
        notes:
          type: string
          maxLength: 2000
    PatchedCrewCallUpdateRequest:
      type: object
      properties:
        editedAt:
          type: integer
          minimum: 0
          description: Epoch milliseconds
        name:
          type: string
          maxLength: 80
        role:
          type: string
          maxLength: 80
        phone:
          type: string
          maxLength: 40
        callTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
    PatchedMemberRoleRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/InviteRole'
    PatchedProjectUpdateRequest:
      type: object
      properties:
        editedAt:
          type: integer
          minimum: 0
          description: Epoch milliseconds
        title:
          type: string
          minLength: 1
          maxLength: 80
        aspectRatio:
          $ref: '#/components/schemas/AspectRatio'
    PatchedSceneUpdateRequest:
      type: object
      properties:
        editedAt:
          type: integer
          minimum: 0
          description: Epoch milliseconds
        number:
          type: string
          maxLength: 12
        name:
          type: string
          maxLength: 80
        locationNote:
          type: string
          maxLength: 200
        timeOfDay:
          $ref: '#/components/schemas/TimeOfDay'
        shootDayId:
          type: string
          format: uuid
          nullable: true
    PatchedShootDayUpdateRequest:
      type: object
      properties:
        editedAt:
          type: integer
          minimum: 0
          description: Epoch milliseconds
        date:
          type: string
          format: date
          nullable: true
        label:
          type: string
          maxLength: 80
    PatchedShotUpdateRequest:
      type: object
      properties:
        editedAt:
          type: integer
          minimum: 0
          description: Epoch milliseconds
        number:
          type: string
          minLength: 1
          maxLength: 12
          pattern: ^(?![0-9]{7})
        sceneId:
          type: string
          format: uuid
          nullable: true
        content:
          type: string
          maxLength: 500
        shotSize:
          $ref: '#/components/schemas/ShotSize'
        movement:
          $ref: '#/components/schemas/Movement'
        focalLengthMm:
          type: integer
          maximum: 800
          minimum: 8
          nullable: true
        dialogue:
          type: string
          maxLength: 1000
        durationSec:
          type: number
          format: double
          maximum: 600
          minimum: 0.5
        notes:
          type: string
          maxLength: 2000
        status:
          $ref: '#/components/schemas/ShotStatus'
    PatchedUserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        locale:
          $ref: '#/components/schemas/Locale'
    Place:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        nearestCity:
          type: string
          nullable: true
        country:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - country
      - id
      - lat
      - lng
      - name
      - nearestCity
    Plan:
      enum:
      - monthly
      - yearly
      - complimentary
      type: string
    Platform:
      enum:
      - ios
      - android
      - web
      type: string
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        fieldEditedAt:
          type: object
          additionalProperties:
            type: integer
        ownerId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 80
        aspectRatio:
          $ref: '#/components/schemas/AspectRatio'
        numbersLockedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - aspectRatio
      - deletedAt
      - fieldEditedAt
      - id
      - numbersLockedAt
      - ownerId
      - title
      - updatedAt
    ProjectCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        aspectRatio:
          allOf:
          - $ref: '#/components/schemas/AspectRatio'
          default: '16:9'
      required:
      - id
      - title
    ProjectSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        aspectRatio:
          $ref: '#/components/schemas/AspectRatio'
        role:
          $ref: '#/components/schemas/Role'
        updatedAt:
          type: string
          format: date-time
        shotCount:
          type: integer
          description: Shots that are not dropped
        completedShotCount:
          type: integer
        durationSec:
          type: number
          format: double
        coverImageIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - aspectRatio
      - completedShotCount
      - coverImageIds
      - durationSec
      - id
      - role
      - shotCount
      - title
      - updatedAt
    ReadSelectionRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        createdUntil:
          type: string
          format: date-time
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
      required:
      - receipt
    ReceivedInvite:
      type: object
      properties:
        token:
          type: string
        role:
          $ref: '#/components/schemas/InviteRole'
        projectTitle:
          type: string
        inviterName:
          type: string
      required:
      - inviterName
      - projectTitle
      - role
      - token
    ReferenceImage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        shotId:
          type: string
          format: uuid
        width:
          type: integer
          maximum: 32767
          minimum: 0
        height:
          type: integer
          maximum: 32767
          minimum: 0
        sortIndex:
          type: number
          format: double
      required:
      - deletedAt
      - height
      - id
      - shotId
      - sortIndex
      - updatedAt
      - width
    RequestCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Role:
      enum:
      - owner
      - editor
      - status
      - viewer
      type: string
    Scene:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        fieldEditedAt:
          type: object
          additionalProperties:
            type: integer
        number:
          type: string
          maxLength: 12
        name:
          type: string
          maxLength: 80
        locationNote:
          type: string
          maxLength: 200
        timeOfDay:
          $ref: '#/components/schemas/TimeOfDay'
        shootDayId:
          type: string
          format: uuid
          nullable: true
        sortIndex:
          type: number
          format: double
      required:
      - deletedAt
      - fieldEditedAt
      - id
      - locationNote
      - name
      - number
      - shootDayId
      - sortIndex
      - timeOfDay
      - updatedAt
    SceneCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
          maxLength: 12
        name:
          type: string
          maxLength: 80
        locationNote:
          type: string
          maxLength: 200
        timeOfDay:
          $ref: '#/components/schemas/TimeOfDay'
        shootDayId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
    ShareLink:
      type: object
      properties:
        url:
          type: string
          nullable: true
          description: Null while the project has no active link
      required:
      - url
    SharedScene:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        locationNote:
          type: string
          readOnly: true
        timeOfDay:
          allOf:
          - $ref: '#/components/schemas/TimeOfDay'
          readOnly: true
      required:
      - id
      - locationNote
      - name
      - number
      - timeOfDay
    SharedShot:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
        sceneId:
          type: string
          format: uuid
          nullable: true
        content:
          type: string
          readOnly: true
        shotSize:
          allOf:
          - $ref: '#/components/schemas/ShotSize'
          readOnly: true
        movement:
          allOf:
          - $ref: '#/components/schemas/Movement'
          readOnly: true
        focalLengthMm:
          type: integer
          readOnly: true
          nullable: true
        dialogue:
          type: string
          readOnly: true
        durationSec:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ShotStatus'
          readOnly: true
        imageId:
          type: string
          format: uuid
          nullable: true
      required:
      - content
      - dialogue
      - durationSec
      - focalLengthMm
      - id
      - imageId
      - movement
      - number
      - sceneId
      - shotSize
      - status
    SharedStoryboard:
      type: object
      properties:
        title:
          type: string
        aspectRatio:
          $ref: '#/components/schemas/AspectRatio'
        sharedBy:
          type: string
          description: Empty once the link's creator has left the project
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/SharedScene'
        shots:
          type: array
          items:
            $ref: '#/components/schemas/SharedShot'
      required:
      - aspectRatio
      - scenes
      - sharedBy
      - shots
      - title
    ShootDay:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        fieldEditedAt:
          type: object
          additionalProperties:
            type: integer
        date:
          type: string
          format: date
          nullable: true
        label:
          type: string
          maxLength: 80
        sortIndex:
          type: number
          format: double
      required:
      - date
      - deletedAt
      - fieldEditedAt
      - id
      - label
      - sortIndex
      - updatedAt
    ShootDayCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
          nullable: true
        label:
          type: string
          maxLength: 80
      required:
      - id
    Shot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        fieldEditedAt:
          type: object
          additionalProperties:
            type: integer
        sceneId:
          type: string
          format: uuid
          nullable: true
        content:
          type: string
          maxLength: 500
        shotSize:
          $ref: '#/components/schemas/ShotSize'
        movement:
          $ref: '#/components/schemas/Movement'
        focalLengthMm:
          type: integer
          maximum: 800
          minimum: 8
          nullable: true
        dialogue:
          type: string
          maxLength: 1000
        durationSec:
          type: number
          format: double
          maximum: 600
          minimum: 0.5
        notes:
          type: string
          maxLength: 2000
        status:
          $ref: '#/components/schemas/ShotStatus'
        sortIndex:
          type: number
          format: double
        number:
          type: string
          nullable: true
          maxLength: 12
        takes:
          type: integer
          maximum: 99
          minimum: 0
        updatedBy:
          type: string
          format: uuid
          nullable: true
      required:
      - content
      - deletedAt
      - dialogue
      - durationSec
      - fieldEditedAt
      - focalLengthMm
      - id
      - movement
      - notes
      - number
      - sceneId
      - shotSize
      - sortIndex
      - status
      - takes
      - updatedAt
      - updatedBy
    ShotCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        afterShotId:
          type: string
          format: uuid
          nullable: true
          description: Absent appends; null is first
        sceneId:
          type: string
          format: uuid
          nullable: true
        content:
          type: string
          maxLength: 500
        shotSize:
          $ref: '#/components/schemas/ShotSize'
        movement:
          $ref: '#/components/schemas/Movement'
        focalLengthMm:
          type: integer
          maximum: 800
          minimum: 8
          nullable: true
        dialogue:
          type: string
          maxLength: 1000
        durationSec:
          type: number
          format: double
          maximum: 600
          minimum: 0.5
        notes:
          type: string
          maxLength: 2000
        status:
          $ref: '#/components/schemas/ShotStatus'
      required:
      - id
    ShotMoveRequest:
      type: object
      properties:
        afterShotId:
          type: string
          format: uuid
          nullable: true
        sceneId:
          type: string
          format: uuid
          nullable: true
      required:
      - afterShotId
    ShotNumbersAction:
      enum:
      - lock
      - renumber
      - unlock
      type: string
    ShotNumbersRequest:
      type: object
      properties:
        action:
          $ref: '#/components/schemas/ShotNumbersAction'
      required:
      - action
    ShotPreview:
      type: object
      properties:
        number:
          type: string
        shotSize:
          $ref: '#/components/schemas/ShotSize'
        imageId:
          type: string
          format: uuid
          nullable: true
      required:
      - imageId
      - number
      - shotSize
    ShotSize:
      enum:
      - ECU
      - CU
      - MCU
      - MS
      - MLS
      - LS
      - ELS
      - INSERT
      type: string
    ShotStatus:
      enum:
      - draft
      - ready
      - shot
      - dropped
      type: string
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    TakesRequest:
      type: object
      properties:
        delta:
          type: integer
          maximum: 99
          minimum: -99
      required:
      - delta
    Tier:
      enum:
      - free
      - pro
      type: string
    TimeOfDay:
      enum:
      - day
      - night
      - dawn
      - dusk
      type: string
    TimeZoneList:
      type: object
      properties:
        timeZones:
          type: array
          items:
            type: string
      required:
      - timeZones
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        locale:
          $ref: '#/components/schemas/Locale'
      required:
      - displayName
      - email
      - id
      - locale
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    WeatherStatus:
      enum:
      - available
      - unavailable
      - failed
      - not_configured
      type: string
    WeatherSummary:
      enum:
      - clear
      - partly_cloudy
      - overcast
      - fog
      - showers
      - rain
      - thunderstorm
      - snow
      - windy
      type: string
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
servers:
- url: /api/v1
